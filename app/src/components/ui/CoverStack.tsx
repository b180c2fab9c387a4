import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FamilyId } from '../../domain/catalog';
import { useStyles } from './CoverStack.styles';
import { FamilyCover } from './FamilyCover';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';
import { useIsShortScreen } from './useIsShortScreen';

export interface CoverStackProps {
    families?: readonly [left: FamilyId, center: FamilyId, right: FamilyId];
    /** Replaces the logo and fades the covers, for a state in which something is unavailable. */
    icon?: IconName;
}

/** Three fanned family covers behind the logo or an icon. */
export function CoverStack({
    families: [left, center, right] = ['meadow', 'forest', 'snow'],
    icon,
}: CoverStackProps): ReactElement {
    const styles = useStyles();
    const isShortScreen = useIsShortScreen();
    const coverStyle = [styles.cover, icon && styles.fadedCover];
    return (
        <View aria-hidden style={[styles.stack, isShortScreen && styles.smallStack]}>
            <View style={[styles.frame, styles.sideFrame, styles.leftFrame]}>
                <FamilyCover familyId={left} style={coverStyle} />
            </View>
            <View style={[styles.frame, styles.sideFrame, styles.rightFrame]}>
                <FamilyCover familyId={right} style={coverStyle} />
            </View>
            <View style={[styles.frame, styles.centerFrame]}>
                <FamilyCover familyId={center} style={coverStyle} />
            </View>
            <View style={[styles.emblem, icon && styles.iconEmblem]}>
                {icon ? <Icon name={icon} size={28} color="onPrimary" /> : <Logo size={44} />}
            </View>
        </View>
    );
}
