import { removePngMetadata } from '../domain/share/pngMetadata';
import { SHARE_CARD_FILE_NAME, SHARE_CARD_SIZE } from '../domain/share/shareCard';
import type { YearReview } from '../domain/share/yearReview';
import type { CapturedView } from '../ports/ViewCapture';
import { listYearReviews } from '../storage/yearReview.repository';
import type { ServiceContext } from './context';
import { consumeTemporaryFile, getTransferPath } from './transferFiles';

/** Redraws `cardView` as a PNG file without metadata and opens the share sheet for it. */
export async function shareCard(context: ServiceContext, cardView: CapturedView): Promise<void> {
    const { cache, idGenerator, shareSheet, viewCapture } = context;
    const png = await consumeTemporaryFile(
        context,
        await viewCapture.capturePng(cardView, SHARE_CARD_SIZE),
        (capturePath) => cache.readBytes(capturePath),
    );
    // Receiving apps cache by URI, and must never show an earlier card that included the location.
    const path = getTransferPath(`${idGenerator.createId()}/${SHARE_CARD_FILE_NAME}`);
    await cache.writeBytes(path, removePngMetadata(png));
    await shareSheet.shareFile(cache.getUri(path), 'image/png');
}

export function loadYearReviews({ database }: ServiceContext): Promise<YearReview[]> {
    return database.runTransaction(listYearReviews);
}
