import type { world as source } from '../en/world';
import type { Translation } from '../translation';

export const world: Translation<typeof source> = {
    title: 'Deine Welt',
    tierNames: {
        '1': 'Erste Wegmarke',
        '2': 'Kleine Insel',
        '3': 'Einsamer Gipfel',
        '4': 'Wildes Tal',
        '5': 'Hochland',
        '6': 'Zauberwald',
    },
    daylight: {
        dawn: 'Morgenrot',
        day: 'Tag',
        golden: 'Goldene Stunde',
        night: 'Nacht',
    },
    seasons: {
        spring: 'Frühling',
        summer: 'Sommer',
        autumn: 'Herbst',
        winter: 'Winter',
    },
    resetView: 'Ansicht zurücksetzen',
    share: 'Deine Welt teilen',
    shareFailed: 'Das Bild deiner Welt konnte nicht erstellt werden. Bitte versuche es erneut.',
    tierPosition: 'Stufe {{tier}} von {{tierCount}}',
    daysOutdoors: 'Tage draußen',
    nextTier_one: 'Noch {{count, number}} Tag draußen bis zur Stufe <name>{{name}}</name>',
    nextTier_other: 'Noch {{count, number}} Tage draußen bis zur Stufe <name>{{name}}</name>',
    nextTierLocked_one:
        'Noch {{count, number}} Tag draußen und Premium bis zur Stufe <name>{{name}}</name>',
    nextTierLocked_other:
        'Noch {{count, number}} Tage draußen und Premium bis zur Stufe <name>{{name}}</name>',
    earnedTierLocked:
        'Du hast die Stufe <name>{{name}}</name> erreicht. Schalte sie mit Premium frei.',
    finalTier: 'Deine Welt ist legendär.',
    emptyTitle: 'Füge deinen ersten Spot hinzu',
    emptyMessage:
        'Jeder gespeicherte Ort wird zum Wahrzeichen, und Tage draußen lassen deine Insel wachsen.',
    summary: '{{name}}, Stufe {{tier}} von {{tierCount}}. {{spotCount}}. {{season}}. {{daylight}}.',
    spotList: 'Spots in deiner Welt',
    renderFailed: 'Die 3D-Ansicht konnte nicht starten. Deine Spots sind sicher.',
    loadFailed: 'Deine Welt konnte nicht geladen werden. Deine Spots sind sicher.',
};
