import { useMemo, useState } from 'react';

import type { ImportedSpot } from '../../domain/import/types';
import { getRemainingSpotCount } from '../../domain/premium';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/selectors';
import { selectSpotCount } from '../../store/spots.slice';

export interface ImportSelection {
    selectedSpots: ReadonlySet<ImportedSpot>;
    /** How many of the new spots fit in the journal. */
    maxCount: number;
    toggleSpot: (spot: ImportedSpot) => void;
    selectMaximum: () => void;
    clearSelection: () => void;
}

/** Until the user chooses, the selection is the first spots that fit, and follows an upgrade. */
export function useImportSelection(newSpots: ImportedSpot[]): ImportSelection {
    const remainingCount = getRemainingSpotCount(
        useAppSelector(selectSpotCount),
        useAppSelector(selectIsPremium),
    );
    const maxCount = Math.min(newSpots.length, remainingCount);
    const defaultSpots = useMemo(() => new Set(newSpots.slice(0, maxCount)), [newSpots, maxCount]);
    const [chosenSpots, setChosenSpots] = useState<ReadonlySet<ImportedSpot> | null>(null);
    const selectedSpots = chosenSpots && chosenSpots.size <= maxCount ? chosenSpots : defaultSpots;

    function toggleSpot(spot: ImportedSpot): void {
        const nextSpots = new Set(selectedSpots);
        if (!nextSpots.delete(spot)) {
            nextSpots.add(spot);
        }
        setChosenSpots(nextSpots);
    }

    return {
        selectedSpots,
        maxCount,
        toggleSpot,
        selectMaximum: () => setChosenSpots(null),
        clearSelection: () => setChosenSpots(new Set()),
    };
}
