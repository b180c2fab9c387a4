import type { challenges as source } from '../en/challenges';
import type { Translation } from '../translation';

export const challenges: Translation<typeof source> = {
    title: 'Challenges',
    thisWeek: 'Diese Woche',
    seasons: {
        winter: 'Winter',
        spring: 'Frühling',
        summer: 'Sommer',
        autumn: 'Herbst',
    },
    daysLeft_one: 'letzter Tag',
    daysLeft_other: 'noch\u00a0{{count}}\u00a0Tage',
    completed: 'geschafft',
    completedTitles: {
        week: 'Wochen-Challenge geschafft',
        month: 'Monats-Challenge geschafft',
        season: 'Saison-Challenge geschafft',
    },
    rules: {
        visitCount: '{{count}} Besuche eintragen',
        visitDayCount: 'An {{count}} Tagen rausgehen',
        visitWeekCount: 'In {{count}} Wochen rausgehen',
        visitedSpotCount: '{{count}} verschiedene Spots besuchen',
        visitedActivityCount: '{{count}} Aktivitäten erleben',
        newSpotCount: '{{count}} neue Spots speichern',
        photoCount: '{{count}} Besuchsfotos hinzufügen',
        noteCount: '{{count}} Besuchsnotizen schreiben',
        twilightVisitCount: '{{count}} Sonnenauf- oder -untergänge erleben',
        nightVisitCount: '{{count}}-mal im Dunkeln rausgehen',
        meadowVisitCount: '{{count}}-mal auf die Wiese gehen',
        watersideVisitCount: '{{count}}-mal ans Wasser gehen',
        forestVisitCount: '{{count}}-mal in den Wald gehen',
        snowVisitCount: '{{count}}-mal in Schnee oder Berge gehen',
    },
};
