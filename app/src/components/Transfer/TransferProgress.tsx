import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '../ui';
import { useStyles } from './styles';

interface TransferProgressProps {
    label: string;
    progress: number;
}

export function TransferProgress({ label, progress }: TransferProgressProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.progress}>
            <Text aria-hidden variant="label">
                {label}
            </Text>
            <ProgressBar label={label} progress={progress} />
        </View>
    );
}
