import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportedSpot, SkippedRow } from '../../domain/import/types';
import type { ImportPreview } from '../../services/import.service';
import { Divider, Tabs, Text, TextLink } from '../ui';
import { ExcludedRow, NewSpotRow } from './ImportRows';
import { useStyles } from './styles';
import type { ImportSelection } from './useImportSelection';

const TAB_KEYS = ['new', 'duplicates', 'skipped'] as const;
type TabKey = (typeof TAB_KEYS)[number];
type Row = ImportedSpot | SkippedRow;

interface SelectionHeaderProps {
    selection: ImportSelection;
    totalCount: number;
}

function SelectionHeader({ selection, totalCount }: SelectionHeaderProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { selectedSpots, maxCount, selectMaximum, clearSelection } = selection;
    const hasSelection = selectedSpots.size > 0;
    const selectLabel =
        maxCount < totalCount
            ? t('transfer.import.selectFirst', { total: maxCount })
            : t('transfer.import.selectAll');
    return (
        <View style={styles.selectionHeader}>
            <Text variant="label">
                {t('transfer.import.selection', {
                    selected: selectedSpots.size,
                    total: totalCount,
                })}
            </Text>
            <TextLink
                label={hasSelection ? t('transfer.import.selectNone') : selectLabel}
                onPress={hasSelection ? clearSelection : selectMaximum}
            />
        </View>
    );
}

interface ImportListProps {
    preview: ImportPreview;
    selection: ImportSelection;
    /** Scrolls with the list, above its tabs. */
    children: ReactNode;
}

export function ImportList({ preview, selection, children }: ImportListProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const rowsByTab: Record<TabKey, Row[]> = {
        new: preview.newSpots,
        duplicates: preview.duplicateSpots,
        skipped: preview.skippedRows,
    };
    const [tabKey, setTabKey] = useState<TabKey>(
        TAB_KEYS.find((key) => rowsByTab[key].length > 0) ?? 'new',
    );
    const rows = rowsByTab[tabKey];

    function renderRow(row: Row): ReactElement {
        if ('reason' in row) {
            return (
                <ExcludedRow
                    icon="alert-circle-outline"
                    row={row}
                    reason={t(`transfer.import.skipReasons.${row.reason}`)}
                />
            );
        }
        if (tabKey === 'duplicates') {
            return (
                <ExcludedRow
                    icon="content-duplicate"
                    row={row}
                    reason={t('transfer.import.duplicateReason')}
                />
            );
        }
        return <NewSpotRow spot={row} selection={selection} />;
    }

    return (
        <FlashList
            data={rows}
            contentContainerStyle={styles.list}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
                <View style={styles.listHeader}>
                    {children}
                    <Tabs
                        tabs={TAB_KEYS.map((key) => ({
                            key,
                            label: t(`transfer.import.tabs.${key}`, {
                                total: rowsByTab[key].length,
                            }),
                        }))}
                        selectedKey={tabKey}
                        onSelect={setTabKey}
                    />
                    {tabKey === 'new' && selection.maxCount > 0 && (
                        <SelectionHeader selection={selection} totalCount={rows.length} />
                    )}
                </View>
            }
            ListEmptyComponent={
                <Text color="textSecondary" align="center" style={styles.emptyTab}>
                    {t(`transfer.import.emptyTabs.${tabKey}`)}
                </Text>
            }
            renderItem={({ item, index }) => (
                <View
                    style={[
                        styles.row,
                        index === 0 && styles.firstRow,
                        index === rows.length - 1 && styles.lastRow,
                    ]}
                >
                    {index > 0 && <Divider inset />}
                    {renderRow(item)}
                </View>
            )}
        />
    );
}
