import * as draftService from '../services/draft.service';
import * as mediaFileService from '../services/mediaFile.service';
import { createServiceThunk } from './createServiceThunk';

export const loadDraft = createServiceThunk(draftService.loadDraft);
export const loadLatestDraftTarget = createServiceThunk(draftService.loadLatestDraftTarget);
export const saveDraft = createServiceThunk(draftService.saveDraft);
export const discardDraft = createServiceThunk(draftService.discardDraft);
export const copyMedia = createServiceThunk(mediaFileService.copyMedia);
export const deleteUnreferencedFiles = createServiceThunk(mediaFileService.deleteUnreferencedFiles);
