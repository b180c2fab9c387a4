import type { OmittedMedia } from '../domain/backup/omittedMedia';
import { formatGpx } from '../domain/gpxExport';
import type { JournalCounts } from '../domain/snapshot';
import type { ZipTaskOptions } from '../ports/ZipArchiver';
import { countJournal, sumMediaByteCounts } from '../storage/snapshot.repository';
import { listSpots } from '../storage/spot.repository';
import { writeArchive } from './archive.service';
import type { ServiceContext } from './context';
import { createSnapshot } from './snapshot.service';
import { getExportPath, writeTextFile } from './transferFiles';

const MIME_TYPES = { zip: 'application/zip', json: 'application/json', gpx: 'application/gpx+xml' };

/** Also the extension of the exported file. */
export type ExportFormat = keyof typeof MIME_TYPES;

export interface ExportFile {
    format: ExportFormat;
    /** Relative to the cache. */
    path: string;
    omittedMedia: OmittedMedia | null;
}

export interface JournalSize extends JournalCounts {
    mediaByteCount: number;
}

export function measureJournal({ database }: ServiceContext): Promise<JournalSize> {
    return database.runTransaction(async (transaction) => ({
        ...(await countJournal(transaction)),
        mediaByteCount: await sumMediaByteCounts(transaction),
    }));
}

/** Writes the journal to a temporary file. */
export async function createExport(
    context: ServiceContext,
    format: ExportFormat,
    options: ZipTaskOptions = {},
): Promise<ExportFile> {
    const path = getExportPath(context, format);
    if (format === 'zip') {
        return { format, path, omittedMedia: await writeArchive(context, path, options) };
    }
    const text =
        format === 'json'
            ? JSON.stringify(await createSnapshot(context))
            : formatGpx(await context.database.runTransaction(listSpots));
    await writeTextFile(context, path, text);
    return { format, path, omittedMedia: null };
}

export function shareExport(
    { cache, shareSheet }: ServiceContext,
    { format, path }: ExportFile,
): Promise<void> {
    return shareSheet.shareFile(cache.getUri(path), MIME_TYPES[format]);
}
