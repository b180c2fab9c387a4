import type { challenges as source } from '../en/challenges';
import type { Translation } from '../translation';

export const challenges: Translation<typeof source> = {
    title: 'Sfide',
    thisWeek: 'Questa settimana',
    seasons: {
        winter: 'Inverno',
        spring: 'Primavera',
        summer: 'Estate',
        autumn: 'Autunno',
    },
    daysLeft_one: 'ultimo giorno',
    daysLeft_other: 'ancora\u00a0{{count}}\u00a0giorni',
    completed: 'completata',
    completedTitles: {
        week: 'Sfida settimanale completata',
        month: 'Sfida mensile completata',
        season: 'Sfida stagionale completata',
    },
    rules: {
        visitCount: 'Registra {{count}} visite',
        visitDayCount: 'Esci in {{count}} giorni diversi',
        visitWeekCount: 'Esci in {{count}} settimane diverse',
        visitedSpotCount: 'Visita {{count}} spot diversi',
        visitedActivityCount: 'Fai {{count}} attività diverse',
        newSpotCount: 'Salva {{count}} nuovi spot',
        photoCount: 'Aggiungi {{count}} foto alle visite',
        noteCount: 'Scrivi {{count}} note di visita',
        twilightVisitCount: 'Goditi {{count}} albe o tramonti',
        nightVisitCount: 'Fai {{count}} visite col buio',
        meadowVisitCount: 'Fai {{count}} visite tra i prati',
        watersideVisitCount: 'Fai {{count}} visite in riva all’acqua',
        forestVisitCount: 'Fai {{count}} visite nel bosco',
        snowVisitCount: 'Fai {{count}} visite tra neve e vette',
    },
};
