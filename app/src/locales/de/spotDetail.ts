import type { spotDetail as source } from '../en/spotDetail';
import type { Translation } from '../translation';

export const spotDetail: Translation<typeof source> = {
    visits: 'Besuche',
    visitStat_one: 'Besuch',
    visitStat_other: 'Besuche',
    lastVisit: 'Letzter Besuch',
    firstVisit: 'Erster Besuch',
    noVisitsMessage: 'Trage ein, wann du hier warst. Jeder Tag draußen lässt deine Welt wachsen.',
    showEarlier_one: '{{count, number}} früheren Besuch zeigen',
    showEarlier_other: '{{count, number}} frühere Besuche zeigen',
    delete: 'Spot löschen',
    deleteHint: 'Fotos in deiner Mediathek bleiben erhalten',
    missing: {
        title: 'Diesen Spot gibt es nicht mehr',
        message: 'Er steht nicht mehr in deinem Tagebuch.',
    },
};
