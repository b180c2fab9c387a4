import { addMediaSource, addPhotoFiles, addSpot } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { saveDraft } from './draft.service';
import { copyMedia, deleteOrphanFiles, deleteUnreferencedFiles } from './mediaFile.service';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
});

async function readText(path: string) {
    return new TextDecoder().decode(await context.documents.readBytes(path));
}

describe('copyMedia', () => {
    it('stores a photo as a JPEG of at most 2560 px at a relative path', async () => {
        const source = await addMediaSource(context, { fileName: 'lake.heic' });
        const { files } = await copyMedia(context, [source], { remainingCount: 50 });
        expect(files[0].localUri).toBe(`media/${files[0].id}.jpg`);
        expect(await readText(files[0].localUri)).toBe('jpeg 2560 of lake.heic');
    });

    it('creates a thumbnail for a video', async () => {
        const source = await addMediaSource(context, {
            fileName: 'falls.MOV',
            kind: 'video',
            durationS: 180,
        });
        const { files } = await copyMedia(context, [source], { remainingCount: 50 });
        expect(context.documents.listPaths()).toEqual([
            `media/${files[0].id}.mov`,
            `thumbnails/${files[0].id}.jpg`,
        ]);
    });

    it('refuses a video over 3 minutes by name and keeps the rest', async () => {
        const video = await addMediaSource(context, {
            fileName: 'long.mp4',
            kind: 'video',
            durationS: 181,
        });
        const result = await copyMedia(context, [video, await addMediaSource(context)], {
            remainingCount: 50,
        });
        expect(result.rejections).toEqual([{ fileName: 'long.mp4', reason: 'videoTooLong' }]);
        expect(result.files).toHaveLength(1);
    });

    it('refuses the items beyond remainingCount by name', async () => {
        const sources = [
            await addMediaSource(context),
            await addMediaSource(context, { fileName: 'extra.jpg' }),
        ];
        const { rejections } = await copyMedia(context, sources, { remainingCount: 1 });
        expect(rejections).toEqual([{ fileName: 'extra.jpg', reason: 'limitReached' }]);
    });

    it('names the item that does not fit on the disk', async () => {
        const source = await addMediaSource(context, { fileName: 'lake.heic' });
        context.disk.isFull = true;
        const { rejections } = await copyMedia(context, [source], { remainingCount: 50 });
        expect(rejections).toEqual([{ fileName: 'lake.heic', reason: 'copyFailed' }]);
    });

    it('leaves no file when the thumbnail fails', async () => {
        const source = await addMediaSource(context, { kind: 'video', durationS: 5 });
        jest.spyOn(context.mediaProcessor, 'extractVideoFrame').mockRejectedValue(
            new Error('Unsupported codec'),
        );
        await copyMedia(context, [source], { remainingCount: 50 });
        expect(context.documents.listPaths()).toEqual([]);
    });
});

describe('deleteUnreferencedFiles', () => {
    it('resolves and keeps the files when the database fails', async () => {
        const files = await addPhotoFiles(context, 1);
        jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_IOERR'));
        await deleteUnreferencedFiles(context, files);
        expect(context.documents.listPaths()).toHaveLength(2);
    });
});

describe('deleteOrphanFiles', () => {
    it('deletes files that nothing refers to', async () => {
        await addPhotoFiles(context, 1);
        await deleteOrphanFiles(context);
        expect(context.documents.listPaths()).toEqual([]);
    });

    it('keeps the files of a spot', async () => {
        await addSpot(context, { media: await addPhotoFiles(context, 1) });
        await deleteOrphanFiles(context);
        expect(context.documents.listPaths()).toHaveLength(2);
    });

    it('keeps the files of a draft', async () => {
        await saveDraft(
            context,
            { form: 'spot', spotId: null },
            { media: await addPhotoFiles(context, 1) },
        );
        await deleteOrphanFiles(context);
        expect(context.documents.listPaths()).toHaveLength(2);
    });
});
