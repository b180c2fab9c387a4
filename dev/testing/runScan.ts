import type { SuggestionCandidate } from '../../app/src/domain/suggestions';
import type { ServiceContext } from '../../app/src/services/context';
import {
    type ScanOutcome,
    scanPhotoLibrary,
    type ScanProgress,
} from '../../app/src/services/photoScan.service';

interface ScanRecord {
    /** The last reported values. */
    progress: ScanProgress | null;
    candidates: SuggestionCandidate[];
    /** How many photos the candidates held at each publication. */
    publishedPhotoCounts: number[];
}

/** Scans the photo library of `context` and records what the scan reports. */
export async function runScan(
    context: ServiceContext,
    onProgress?: (progress: ScanProgress, cancelScan: () => void) => void,
): Promise<ScanRecord & { outcome: ScanOutcome }> {
    const controller = new AbortController();
    const record: ScanRecord = { progress: null, candidates: [], publishedPhotoCounts: [] };
    const outcome = await scanPhotoLibrary(context, {
        signal: controller.signal,
        onProgress: (progress) => {
            record.progress = progress;
            onProgress?.(progress, () => controller.abort());
        },
        onCandidates: (candidates) => {
            record.candidates = candidates;
            record.publishedPhotoCounts.push(candidates.flatMap(({ assetIds }) => assetIds).length);
        },
    });
    return { ...record, outcome };
}
