import { addPhotoFiles, addSpot } from '../../../dev/testing/builders';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { openServiceContext } from './context';
import { discardDraft, loadDraft, loadLatestDraftTarget, saveDraft } from './draft.service';

const NEW_SPOT = { form: 'spot', spotId: null } as const;

it('keeps a draft across a restart', async () => {
    const context = await createTestContext();
    const values = { name: 'Hollin Veil', media: [] };
    await saveDraft(context, NEW_SPOT, values);
    expect(await loadDraft(await openServiceContext(context), NEW_SPOT)).toEqual(values);
});

it('deletes the draft when its spot is saved', async () => {
    const context = await createTestContext();
    await saveDraft(context, NEW_SPOT, { media: [] });
    await addSpot(context);
    expect(await loadDraft(context, NEW_SPOT)).toBeNull();
});

it('deletes only the unsaved files of a discarded draft', async () => {
    const context = await createTestContext();
    const [savedFile, unsavedFile] = await addPhotoFiles(context, 2);
    const target = {
        form: 'spot',
        spotId: await addSpot(context, { media: [savedFile] }),
    } as const;
    await saveDraft(context, target, { media: [savedFile, unsavedFile] });
    await discardDraft(context, target);
    expect(await context.documents.listFileNames('media')).toEqual([`${savedFile.id}.jpg`]);
});

it('returns the target of the draft that was changed last', async () => {
    const context = await createTestContext();
    const spotId = await addSpot(context);
    const newVisit = { form: 'visit', spotId, visitId: null } as const;
    for (const target of [newVisit, NEW_SPOT, newVisit]) {
        await saveDraft(context, target, { media: [] });
    }
    expect(await loadLatestDraftTarget(context)).toEqual({ form: 'visit', spotId, visitId: null });
});
