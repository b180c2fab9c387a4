import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JOURNAL_COUNT_KEYS, type JournalCounts } from '../../domain/snapshot';
import { useFormatters } from '../../locales/useFormatters';
import type { RestoreSource } from '../../services/restore.service';
import { Card, Text } from '../ui';
import { useStyles } from './styles';

interface CountComparisonProps {
    currentCounts: JournalCounts;
    incomingCounts: JournalCounts;
    source: RestoreSource;
}

/** A table of the size of the current journal and of the one that would replace it. */
export function CountComparison({
    currentCounts,
    incomingCounts,
    source,
}: CountComparisonProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const currentSide = t('transfer.restore.sides.phone');
    const incomingSide = t(`transfer.restore.sides.${source}`);

    return (
        <Card variant="muted" padded={false} style={styles.table}>
            <View aria-hidden style={styles.row}>
                <View style={styles.rowLabel} />
                {[currentSide, incomingSide].map((side) => (
                    <Text
                        key={side}
                        variant="labelSmall"
                        color="textSecondary"
                        align="right"
                        style={styles.cell}
                    >
                        {side}
                    </Text>
                ))}
            </View>
            {JOURNAL_COUNT_KEYS.map((key) => {
                const label = t(`transfer.counts.${key}`);
                const current = formatNumber(currentCounts[key]);
                const incoming = formatNumber(incomingCounts[key]);
                return (
                    <View
                        key={key}
                        accessible
                        role="group"
                        aria-label={`${label}: ${currentSide} ${current}, ${incomingSide} ${incoming}`}
                        style={styles.row}
                    >
                        <Text variant="caption" style={styles.rowLabel}>
                            {label}
                        </Text>
                        <Text
                            variant="bodyMedium"
                            color="textSecondary"
                            align="right"
                            style={styles.cell}
                        >
                            {current}
                        </Text>
                        <Text variant="subtitle" align="right" style={styles.cell}>
                            {incoming}
                        </Text>
                    </View>
                );
            })}
        </Card>
    );
}
