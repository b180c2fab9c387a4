import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { useStyles } from './StatCard.styles';
import { Text } from './Text';
import type { StyleProps } from './types';

interface StatCardProps extends StyleProps {
    stats: readonly { value: string; label: string; leading?: ReactNode }[];
}

export function StatCard({ stats, style }: StatCardProps): ReactElement {
    const styles = useStyles();
    return (
        <Card padded={false} style={[styles.card, style]}>
            {stats.map(({ value, label, leading }, index) => (
                <View
                    key={label}
                    accessible
                    style={[styles.column, index > 0 && styles.dividedColumn]}
                >
                    <View style={styles.valueRow}>
                        {leading}
                        <Text variant="title" align="center" style={styles.value}>
                            {value}
                        </Text>
                    </View>
                    <Text variant="caption" color="textSecondary" align="center">
                        {label}
                    </Text>
                </View>
            ))}
        </Card>
    );
}
