import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Text } from 'react-native-svg';

import { useAppTheme } from '../../theme';

export const DIAL_VIEW_BOX = '-150 -150 300 300';

const CARDINAL_POINTS = ['n', 'e', 's', 'w'] as const;
const TICK_ANGLES = Array.from({ length: 72 }, (_, index) => index * 5);

export const CompassRose = memo(function CompassRose(): ReactElement {
    const { colors, typography } = useAppTheme();
    const { t } = useTranslation();

    function getColor(angle: number): string {
        return angle === 0 ? colors.inverseAccent : colors.onInverseSurface;
    }

    return (
        <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
            <Circle r={94} fill={colors.inverseSurfaceVariant} />
            {TICK_ANGLES.map((angle) => {
                const isMajor = angle % 45 === 0;
                return (
                    <Line
                        key={angle}
                        y1={-140}
                        y2={isMajor ? -128 : -134}
                        stroke={getColor(angle)}
                        strokeOpacity={isMajor ? 1 : 0.35}
                        strokeWidth={isMajor ? 2.5 : 1.5}
                        strokeLinecap="round"
                        transform={`rotate(${angle})`}
                    />
                );
            })}
            {CARDINAL_POINTS.map((point, index) => (
                <Text
                    key={point}
                    y={-104}
                    fill={getColor(index * 90)}
                    fontFamily={typography.title.fontFamily}
                    fontSize={18}
                    textAnchor="middle"
                    transform={`rotate(${index * 90})`}
                >
                    {t(`directions.compass.points.${point}`)}
                </Text>
            ))}
        </Svg>
    );
});
