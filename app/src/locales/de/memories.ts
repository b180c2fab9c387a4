import type { memories as source } from '../en/memories';
import type { Translation } from '../translation';

export const memories: Translation<typeof source> = {
    title: 'Erinnerungen',
    today: 'Heute',
    earlierThisMonth: 'Früher in diesem Monat',
    new: 'Neu',
    quotation: '„{{text}}“',
    anniversary: {
        today_one: 'Heute vor einem Jahr',
        today_other: 'Heute vor {{count}} Jahren',
        earlier_one: '{{date}}, vor einem Jahr',
        earlier_other: '{{date}}, vor {{count}} Jahren',
        message: 'Du warst am {{date}} hier.',
    },
    seasonal: {
        label: 'Wieder Saison',
        message: 'Im {{month}} geht es wieder los. Dein Spot: {{spotName}}.',
    },
    neglected: {
        label: 'Ein Favorit wartet',
        message: 'Dein letzter Besuch war am {{date}}.',
        neverVisited: 'Vor über einem Jahr gespeichert und noch nicht besucht.',
    },
    empty: {
        title: 'Erinnerungen brauchen etwas Zeit',
        withDate: 'Deine erste kommt am {{date}}. Mit älteren Fotos geht es vielleicht schneller.',
        withoutDate:
            'Deine erste kommt ein Jahr nach deinem ersten Besuch. Mit älteren Fotos geht es vielleicht schneller.',
    },
    next: 'Deine nächste Erinnerung kommt am {{date}}.',
    premium: {
        title: 'Mehr Gründe zurückzukehren',
        message: 'Premium sagt dir, wann eine Aktivität wieder Saison hat oder ein Favorit wartet.',
    },
    notifications: {
        title: 'Mitteilungen zu Erinnerungen',
        subtitle: 'Um 9 Uhr, höchstens einmal am Tag',
        denied: 'Mitteilungen von Fernmark sind auf diesem Handy ausgeschaltet.',
        anniversary: {
            title: 'An diesem Tag',
            body: 'An diesem Datum warst du draußen. Schau nach, wo.',
        },
        seasonal: {
            title: 'Wieder Saison',
            body: 'Jetzt ist die richtige Zeit für einen deiner Spots.',
        },
        neglected: {
            title: 'Ein Favorit wartet',
            body: 'Schon ein Jahr her. Zeit für ein Wiedersehen?',
        },
    },
};
