import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useStyles } from './InfoCard.styles';
import { Text } from './Text';

interface InfoCardProps {
    icon: IconName;
    title: string;
    message: string;
    /** Rendered after the title. */
    children?: ReactNode;
}

/** A card that explains one topic. */
export function InfoCard({ icon, title, message, children }: InfoCardProps): ReactElement {
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <View style={styles.heading}>
                    <IconTile icon={icon} />
                    <Text role="heading" variant="subtitle" style={styles.title}>
                        {title}
                    </Text>
                </View>
                {children}
            </View>
            <Text color="textSecondary">{message}</Text>
        </Card>
    );
}
