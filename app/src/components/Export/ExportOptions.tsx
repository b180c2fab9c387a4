import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JOURNAL_COUNT_KEYS } from '../../domain/snapshot';
import { useFormatters } from '../../locales/useFormatters';
import type { ExportFormat, JournalSize } from '../../services/export.service';
import {
    Banner,
    Card,
    Divider,
    type IconName,
    IconTile,
    ListItem,
    SectionHeader,
    StatCard,
} from '../ui';

const FORMATS: { format: ExportFormat; icon: IconName }[] = [
    { format: 'zip', icon: 'archive-outline' },
    { format: 'json', icon: 'notebook-outline' },
    { format: 'gpx', icon: 'map-marker-multiple-outline' },
];

interface ExportOptionsProps {
    journalSize: JournalSize;
    selectedFormat: ExportFormat;
    disabled: boolean;
    onSelect: (format: ExportFormat) => void;
}

export function ExportOptions({
    journalSize,
    selectedFormat,
    disabled,
    onSelect,
}: ExportOptionsProps): ReactElement {
    const { t } = useTranslation();
    const { formatNumber, formatByteCount } = useFormatters();

    function describeFile(format: ExportFormat): string {
        const hasMedia = format === 'zip' && journalSize.mediaCount > 0;
        return hasMedia
            ? `ZIP · ${formatByteCount(journalSize.mediaByteCount)}`
            : format.toUpperCase();
    }

    return (
        <>
            <StatCard
                stats={JOURNAL_COUNT_KEYS.map((key) => ({
                    value: formatNumber(journalSize[key]),
                    label: t(`transfer.counts.${key}`),
                }))}
            />
            <SectionHeader size="small" title={t('transfer.export.format')} />
            <Card padded={false} role="radiogroup" aria-label={t('transfer.export.format')}>
                {FORMATS.map(({ format, icon }, index) => (
                    <Fragment key={format}>
                        {index > 0 && <Divider />}
                        <ListItem
                            leading={<IconTile icon={icon} />}
                            overline={describeFile(format)}
                            title={t(`transfer.export.formats.${format}.title`)}
                            subtitle={t(`transfer.export.formats.${format}.description`)}
                            selected={format === selectedFormat}
                            disabled={disabled}
                            onPress={() => onSelect(format)}
                        />
                    </Fragment>
                ))}
            </Card>
            <Banner variant="info" icon="lock-outline" message={t('transfer.export.privacy')} />
        </>
    );
}
