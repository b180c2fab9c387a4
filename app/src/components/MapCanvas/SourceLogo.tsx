import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { useStyles } from './styles';

interface SourceLogoProps {
    url: string;
    /** Called when the logo has been drawn or has failed. */
    onSettle?: () => void;
}

export function SourceLogo({ url, onSettle }: SourceLogoProps): ReactElement {
    const styles = useStyles();
    return (
        <Image
            source={{ uri: url }}
            accessibilityLabel=""
            contentFit="contain"
            cachePolicy="memory-disk"
            onDisplay={onSettle}
            onError={onSettle}
            style={styles.sourceLogo}
        />
    );
}
