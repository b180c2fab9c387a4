import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { type FamilyId, getFamily } from '../../domain/catalog';
import type { MapSize } from '../../domain/map/viewport';
import { lightTheme } from '../../theme';
import { Icon } from '../ui';
import { markerStyles } from './styles';

/** The fraction of the pin's height at which its tip lies. The shadow takes the rest. */
export const PIN_ANCHOR_Y = 44 / 48;
export const SELECTED_PIN_SCALE = 1.4;

const PIN_OUTLINE =
    'M20 43.5C14 37.5 3.5 29.5 3.5 18a16.5 16.5 0 0 1 33 0C36.5 29.5 26 37.5 20 43.5Z';

interface SpotPinProps {
    /** `null` for a position that has no activity yet. */
    familyId: FamilyId | null;
    scale: number;
}

export function getPinSize(scale: number): MapSize {
    return { width: 40 * scale, height: 48 * scale };
}

/** Map tiles are the same in both themes, so the pin always has the light colours. */
export const SpotPin = memo(function SpotPin({ familyId, scale }: SpotPinProps): ReactElement {
    const { colors, familyColors } = lightTheme;
    const size = getPinSize(scale);
    return (
        <View aria-hidden style={size}>
            <Svg {...size} viewBox="0 0 40 48">
                <Ellipse cx={20} cy={44.5} rx={6} ry={2.5} fill={colors.onSurface} opacity={0.2} />
                <Path
                    d={PIN_OUTLINE}
                    stroke={colors.onSurface}
                    strokeWidth={3}
                    strokeOpacity={0.2}
                    strokeLinejoin="round"
                />
                <Path
                    d={PIN_OUTLINE}
                    fill={familyId ? familyColors[familyId] : colors.accent}
                    stroke={colors.surface}
                    strokeWidth={2}
                    strokeLinejoin="round"
                />
            </Svg>
            <View style={[markerStyles.pinIcon, { height: 36 * scale }]}>
                <Icon
                    name={familyId ? getFamily(familyId).icon : 'circle-medium'}
                    size={20 * scale}
                    color="onImage"
                />
            </View>
        </View>
    );
});

/** Places the tip of the pin on the centre of its parent. */
export function CenteredPin(props: SpotPinProps): ReactElement {
    const { width, height } = getPinSize(props.scale);
    return (
        <View
            style={[
                markerStyles.centeredPin,
                { marginLeft: -width / 2, marginTop: -height * PIN_ANCHOR_Y },
            ]}
        >
            <SpotPin {...props} />
        </View>
    );
}
