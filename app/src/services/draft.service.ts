import type { DraftTarget, DraftValues } from '../domain/drafts';
import {
    deleteDraftRow,
    findDraft,
    findLatestDraftTarget,
    upsertDraft,
} from '../storage/draft.repository';
import type { ServiceContext } from './context';
import { deleteUnreferencedFiles } from './mediaFile.service';

export function loadDraft<Values extends DraftValues>(
    context: ServiceContext,
    target: DraftTarget,
): Promise<Values | null> {
    return context.database.runTransaction((transaction) => findDraft<Values>(transaction, target));
}

export function loadLatestDraftTarget(context: ServiceContext): Promise<DraftTarget | null> {
    return context.database.runTransaction(findLatestDraftTarget);
}

/** Saving the form deletes its draft in the same transaction. */
export function saveDraft(
    context: ServiceContext,
    target: DraftTarget,
    values: DraftValues,
): Promise<void> {
    return context.database.runTransaction((transaction) =>
        upsertDraft(transaction, target, values),
    );
}

/** Deletes the draft and the media files that only it refers to. */
export async function discardDraft(context: ServiceContext, target: DraftTarget): Promise<void> {
    const draft = await context.database.runTransaction(async (transaction) => {
        const values = await findDraft(transaction, target);
        await deleteDraftRow(transaction, target);
        return values;
    });
    await deleteUnreferencedFiles(context, draft?.media ?? []);
}
