import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FamilyId } from '../../domain/catalog';
import { type ColorName, useAppTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { useStyles } from './IconTile.styles';
import type { StyleProps } from './types';

const ICON_COLORS = {
    tonal: 'onSecondaryContainer',
    highlight: 'onHighlight',
    muted: 'textSecondary',
} satisfies Record<string, ColorName>;

interface IconTileProps extends StyleProps {
    icon: IconName;
    variant?: keyof typeof ICON_COLORS;
    /** Fills the tile with the family color, overriding `variant`. */
    familyId?: FamilyId;
    size?: number;
}

export function IconTile({
    icon,
    variant = 'tonal',
    familyId,
    size = 40,
    style,
}: IconTileProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const familyFill = familyId && { backgroundColor: theme.familyColors[familyId] };
    return (
        <View
            style={[styles.tile, styles[variant], familyFill, { width: size, height: size }, style]}
        >
            <Icon
                name={icon}
                size={Math.round(size * 0.55)}
                color={familyId ? 'surface' : ICON_COLORS[variant]}
            />
        </View>
    );
}
