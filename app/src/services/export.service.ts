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

export interface JournalSize extends JournalCounts {
    mediaByteCount: number;
}

export function measureJournal({ database }: ServiceContext): Promise<JournalSize> {
    return database.runTransaction(async (transaction) => ({
        ...(await countJournal(transaction)),
        mediaByteCount: await sumMediaByteCounts(transaction),
    }));
}

async function writeExport(
    context: ServiceContext,
    format: ExportFormat,
    path: string,
    options: ZipTaskOptions,
): Promise<void> {
    switch (format) {
        case 'zip':
            return writeArchive(context, path, options);
        case 'json':
            return writeTextFile(context, path, JSON.stringify(await createSnapshot(context)));
        case 'gpx':
            return writeTextFile(
                context,
                path,
                formatGpx(await context.database.runTransaction(listSpots)),
            );
    }
}

/** Writes the journal to a temporary file and opens the share sheet for it. */
export async function exportJournal(
    context: ServiceContext,
    format: ExportFormat,
    options: ZipTaskOptions = {},
): Promise<void> {
    const path = getExportPath(context, format);
    await writeExport(context, format, path, options);
    if (!options.signal?.aborted) {
        await context.shareSheet.shareFile(context.cache.getUri(path), MIME_TYPES[format]);
    }
}
