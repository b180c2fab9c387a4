import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import type { MonthlyVisitCount } from '../../domain/progress/progressSummary';
import { useFormatters } from '../../locales/useFormatters';
import { useAppTheme } from '../../theme';
import { Card, IconTile, Text } from '../ui';
import { CHART_HEIGHT, useStyles } from './styles';

/** Leaves room for the value label above the tallest bar. */
const DOMAIN_HEADROOM_FACTOR = 1.2;
/** chart-kit reserves space on the left for hidden axis labels. This margin centres the bars. */
const RIGHT_MARGIN = 12;

export function VisitChart({ months }: { months: MonthlyVisitCount[] }): ReactElement {
    const { t } = useTranslation();
    const { formatDate, formatNumber } = useFormatters();
    const { colors, typography } = useAppTheme();
    const styles = useStyles();
    const [width, setWidth] = useState(0);
    const maxVisitCount = Math.max(...months.map((month) => month.visitCount));

    if (maxVisitCount === 0) {
        return (
            <Card style={styles.emptyChart}>
                <IconTile icon="chart-bar" variant="muted" />
                <Text color="textSecondary" style={styles.flexible}>
                    {t('profile.chart.empty')}
                </Text>
            </Card>
        );
    }

    const label = months
        .map(
            ({ monthStart, visitCount }) =>
                `${formatDate(monthStart, 'month')}: ${t('common.visitCount', { count: visitCount })}`,
        )
        .join(', ');
    return (
        <Card
            padded={false}
            accessible
            role="img"
            aria-label={label}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
            <View aria-hidden style={styles.chart}>
                {width > 0 && (
                    <BarChart
                        data={months}
                        xKey="monthStart"
                        yKey="visitCount"
                        width={width - RIGHT_MARGIN}
                        height={CHART_HEIGHT}
                        yDomain={[0, maxVisitCount * DOMAIN_HEADROOM_FACTOR]}
                        barRadius={5}
                        showValuesOnTopOfBars
                        showYAxisLabels={false}
                        showHorizontalGridLines={false}
                        labelStrategy="show"
                        formatXLabel={(_, index) =>
                            formatDate(months[index].monthStart, 'month').charAt(0).toUpperCase()
                        }
                        formatYLabel={(value) => formatNumber(Math.round(value))}
                        theme={{
                            background: colors.surface,
                            plotBackground: colors.surface,
                            axis: colors.divider,
                            text: colors.onSurface,
                            mutedText: colors.textSecondary,
                            series: [colors.secondary],
                            typography: {
                                fontFamily: typography.caption.fontFamily,
                                axisLabelSize: 12,
                            },
                        }}
                    />
                )}
            </View>
        </Card>
    );
}
