import { createTestContext } from '../../../dev/testing/createTestContext';
import type { CapturedView } from '../ports/ViewCapture';
import { shareCard } from './share.service';
import { deleteTransferFiles } from './transferFiles';

const CARD_VIEW = {} as CapturedView;

test('shares the card under a neutral name', async () => {
    const context = await createTestContext();
    await shareCard(context, CARD_VIEW);
    expect(context.shareSheet.sharedFiles).toMatchObject([
        { name: 'fernmark-card.png', mimeType: 'image/png' },
    ]);
});

test('removes the metadata that the encoder added', async () => {
    const context = await createTestContext();
    await shareCard(context, CARD_VIEW);
    expect(Buffer.from(context.shareSheet.sharedFiles[0].bytes).includes('eXIf')).toBe(false);
});

test('never reuses the URI of an earlier card', async () => {
    const context = await createTestContext();
    await shareCard(context, CARD_VIEW);
    await shareCard(context, CARD_VIEW);
    expect(context.cache.listPaths()).toHaveLength(2);
});

test('the launch cleanup deletes shared cards', async () => {
    const context = await createTestContext();
    await shareCard(context, CARD_VIEW);
    await deleteTransferFiles(context);
    expect(context.cache.listPaths()).toEqual([]);
});
