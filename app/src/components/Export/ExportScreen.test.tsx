import { screen, waitFor } from '@testing-library/react-native';

import { addPhotoFiles, addSpot } from '../../../../dev/testing/builders';
import { createTestContext } from '../../../../dev/testing/createTestContext';
import { pressControl } from '../../../../dev/testing/journalSteps';
import { openTransferRow } from '../../../../dev/testing/transferSteps';

test('an archive that omits a photo is shared only after the user has been told', async () => {
    const context = await createTestContext();
    const media = await addPhotoFiles(context, 2);
    await addSpot(context, { media });
    await context.documents.deleteFile(media[0].localUri);
    await openTransferRow(context, 'Export journal');

    await pressControl('Export as ZIP');
    await screen.findByText('1 photo or video is damaged or missing');
    expect(screen.getByText('From: Two Heron Cove')).toBeOnTheScreen();
    expect(context.shareSheet.sharedFiles).toEqual([]);

    await pressControl('Export the rest');
    await waitFor(() => expect(context.shareSheet.sharedFiles).toHaveLength(1));
});

test('a cancelled export shares nothing', async () => {
    const context = await createTestContext();
    await addSpot(context);
    // The native task can finish although its signal has been aborted.
    jest.spyOn(context.zipArchiver, 'createArchive').mockImplementation(
        (_fileUris, _archiveUri, options) =>
            new Promise((resolve) => options?.signal?.addEventListener('abort', () => resolve())),
    );
    const shareFile = jest.spyOn(context.shareSheet, 'shareFile');
    await openTransferRow(context, 'Export journal');

    await pressControl('Export as ZIP');
    await pressControl('Cancel');

    await screen.findByRole('button', { name: 'Export as ZIP' });
    expect(shareFile).not.toHaveBeenCalled();
});
