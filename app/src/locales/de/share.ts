import type { share as source } from '../en/share';
import type { Translation } from '../translation';

export const share: Translation<typeof source> = {
    shareCard: 'Bild teilen',
    preview: 'Vorschau des Bildes',
    failed: 'Das Bild konnte nicht erstellt werden. Bitte versuche es erneut.',
    noPosition: 'Dieses Bild zeigt keine Namen oder Positionen von Spots.',
    includeLocation: 'Standort zeigen',
    locationOff: 'Aus: keine Koordinaten, Karte oder Ortsangabe im Bild.',
    locationOn: 'An: Wer das Bild sieht, kann diesen Spot finden.',
    editTitle: 'Titel ändern',
    titleLabel: 'Titel im Bild',
    titleHelp: 'Ein Name kann einen Ort verraten. Dein Spot behält seinen Namen.',
    picture: 'Bild',
    photoOption: 'Foto {{photoNumber}}',
    illustrationOption: 'Illustration',
    worldHeading: 'Meine Welt',
    outdoorDayCount_one: '{{count, number}} Tag draußen',
    outdoorDayCount_other: '{{count, number}} Tage draußen',
    year: {
        title: 'Dein Jahr',
        selector: 'Jahr',
        heading: 'Mein Jahr draußen',
        outdoorDayCount_one: 'Tag draußen',
        outdoorDayCount_other: 'Tage draußen',
        newSpotCount_one: 'neuer Spot',
        newSpotCount_other: 'neue Spots',
        visitCount_one: 'Besuch',
        visitCount_other: 'Besuche',
        emptyTitle: 'Dein Jahr beginnt mit einem Spot',
        emptyMessage:
            'Speichere Spots und trage Besuche ein, dann entsteht hier dein Jahr draußen.',
    },
};
