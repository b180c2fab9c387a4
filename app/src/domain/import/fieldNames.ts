/** The names that CSV headers and GeoJSON properties use for a spot's fields. */
import { foldText } from '../text';

/** Normalized names in English, French, German and Italian, most specific first. */
// prettier-ignore
export const NAME_KEYS = [
    'name', 'nom', 'nome', 'title', 'titre', 'titel', 'titolo', 'spotname', 'placename',
    'waypointname', 'locationname', 'businessname', 'nomdulieu', 'nomduspot', 'ortsname',
    'bezeichnung', 'denominazione', 'libelle', 'label', 'spot', 'waypoint', 'place', 'lieu', 'ort',
    'luogo', 'localita', 'location',
];

// prettier-ignore
export const NOTE_KEYS = [
    'description', 'desc', 'beschreibung', 'descrizione', 'note', 'notes', 'notiz', 'notizen',
    'nota', 'comment', 'comments', 'cmt', 'commentaire', 'commentaires', 'kommentar', 'commento',
    'remarks', 'remarque', 'remarques', 'bemerkung', 'bemerkungen',
];

const BRACKETED_UNIT = /[([].*/;
const NON_ALPHANUMERIC = /[^a-z0-9]/g;

/** Drops case, accents, separators and a unit: `Längengrad (°)` becomes `langengrad`. */
export function normalizeFieldName(fieldName: string): string {
    return foldText(fieldName).replace(BRACKETED_UNIT, '').replace(NON_ALPHANUMERIC, '');
}
