import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type IconName, IconTile, PremiumBadge, Text } from '../ui';
import { useStyles } from './styles';

interface PanelHeaderProps {
    icon: IconName;
    title: string;
    subtitle?: string;
}

export function PanelHeader({ icon, title, subtitle }: PanelHeaderProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.header}>
            <View style={styles.heading}>
                <IconTile icon={icon} />
                <View accessible aria-live="polite" style={styles.headingTexts}>
                    <Text variant="subtitle">{title}</Text>
                    {subtitle ? (
                        <Text variant="caption" color="textSecondary">
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
            </View>
            <PremiumBadge />
        </View>
    );
}
