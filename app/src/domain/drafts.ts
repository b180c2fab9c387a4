import type { MediaFile } from './types';

/** Identifies a form. A `null` id means that the form creates the entity. */
export type DraftTarget =
    | { form: 'spot'; spotId: string | null }
    | { form: 'visit'; spotId: string; visitId: string | null };

/** JSON-serializable form values. The files of `media` are kept while the draft exists. */
export interface DraftValues {
    media: MediaFile[];
}
