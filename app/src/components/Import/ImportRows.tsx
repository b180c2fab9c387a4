import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCoordinates } from '../../domain/coordinates';
import type { ImportedSpot, SkippedRow } from '../../domain/import/types';
import { MAX_NOTE_LENGTH, MAX_RATING } from '../../domain/validation';
import { useFormatters } from '../../locales/useFormatters';
import { CheckboxItem, type IconName, ListItem } from '../ui';
import type { ImportSelection } from './useImportSelection';

interface NewSpotRowProps {
    spot: ImportedSpot;
    selection: ImportSelection;
}

export function NewSpotRow({ spot, selection }: NewSpotRowProps): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { selectedSpots, maxCount, toggleSpot } = selection;
    const isSelected = selectedSpots.has(spot);
    const notices = [
        ...spot.truncatedFields.map((field) =>
            t(`transfer.import.truncated.${field}`, { limit: MAX_NOTE_LENGTH }),
        ),
        ...spot.unreadFields.map((field) => t(`transfer.import.unread.${field}`)),
    ];
    const details = [
        spot.createdAt !== null && formatDate(spot.createdAt),
        spot.rating && `${spot.rating}/${MAX_RATING}`,
    ];
    const lines = [formatCoordinates(spot), details.filter(Boolean).join(' · '), ...notices];
    return (
        <CheckboxItem
            icon={notices.length > 0 ? 'map-marker-alert-outline' : 'map-marker-outline'}
            title={spot.name}
            subtitle={lines.filter(Boolean).join('\n')}
            value={isSelected}
            disabled={!isSelected && selectedSpots.size >= maxCount}
            onValueChange={() => toggleSpot(spot)}
        />
    );
}

interface ExcludedRowProps {
    icon: IconName;
    row: ImportedSpot | SkippedRow;
    reason: string;
}

export function ExcludedRow({ icon, row, reason }: ExcludedRowProps): ReactElement {
    const { t } = useTranslation();
    const rowLabel = t('transfer.import.row', { rowNumber: row.rowNumber });
    return row.name === null ? (
        <ListItem icon={icon} title={rowLabel} subtitle={reason} />
    ) : (
        <ListItem icon={icon} title={row.name} subtitle={`${rowLabel} · ${reason}`} />
    );
}
