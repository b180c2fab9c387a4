import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateSunDay, type TimeRange } from '../../domain/sunTimes';
import type { Coordinates } from '../../domain/types';
import { useFormatters } from '../../locales/useFormatters';
import { selectNow } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { Card, Divider, Text } from '../ui';
import { useStyles } from './styles';
import { SunPath } from './SunPath';

interface SunEventProps {
    label: string;
    instant: number;
    align: 'left' | 'right';
}

function SunEvent({ label, instant, align }: SunEventProps): ReactElement {
    const { formatDate } = useFormatters();
    return (
        <View accessible>
            <Text variant="caption" color="textSecondary" align={align}>
                {label}
            </Text>
            <Text variant="title" align={align}>
                {formatDate(instant, 'time')}
            </Text>
        </View>
    );
}

export function SunTimesCard({ position }: { position: Coordinates }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const now = useAppSelector(selectNow);
    const day = calculateSunDay(position, now);
    const { daylight, goldenHours } = day;

    function formatRange({ start, end }: TimeRange): string {
        return `${formatDate(start, 'time')}–${formatDate(end, 'time')}`;
    }

    return (
        <Card style={styles.sunCard}>
            <View style={styles.spreadRow}>
                <Text role="heading" variant="subtitle">
                    {t('directions.sun.title')}
                </Text>
                <Text variant="caption" color="textSecondary">
                    {t('directions.sun.timeZone')}
                </Text>
            </View>
            <SunPath position={position} day={day} now={now} />
            {typeof daylight === 'string' ? (
                <Text variant="bodyMedium">{t(`directions.sun.${daylight}`)}</Text>
            ) : (
                <View style={styles.spreadRow}>
                    <SunEvent
                        label={t('directions.sun.sunrise')}
                        instant={daylight.start}
                        align="left"
                    />
                    <SunEvent
                        label={t('directions.sun.sunset')}
                        instant={daylight.end}
                        align="right"
                    />
                </View>
            )}
            {goldenHours.length > 0 && (
                <>
                    <Divider />
                    <View accessible style={styles.spreadRow}>
                        <View style={styles.legend}>
                            <View style={styles.legendSwatch} />
                            <Text variant="caption" color="textSecondary">
                                {t('directions.sun.goldenHour')}
                            </Text>
                        </View>
                        <Text variant="label">{goldenHours.map(formatRange).join(' · ')}</Text>
                    </View>
                </>
            )}
        </Card>
    );
}
