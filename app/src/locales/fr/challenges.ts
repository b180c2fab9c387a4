import type { challenges as source } from '../en/challenges';
import type { Translation } from '../translation';

export const challenges: Translation<typeof source> = {
    title: 'Défis',
    thisWeek: 'Cette semaine',
    seasons: {
        winter: 'Hiver',
        spring: 'Printemps',
        summer: 'Été',
        autumn: 'Automne',
    },
    daysLeft_one: 'dernier jour',
    daysLeft_other: 'encore\u00a0{{count}}\u00a0jours',
    completed: 'réussi',
    completedTitles: {
        week: 'Défi de la semaine réussi',
        month: 'Défi du mois réussi',
        season: 'Défi de la saison réussi',
    },
    rules: {
        visitCount: 'Noter {{count}} visites',
        visitDayCount: 'Sortir {{count}} jours',
        visitWeekCount: 'Sortir {{count}} semaines différentes',
        visitedSpotCount: 'Visiter {{count}} spots différents',
        visitedActivityCount: 'Pratiquer {{count}} activités',
        newSpotCount: 'Enregistrer {{count}} nouveaux spots',
        photoCount: 'Ajouter {{count}} photos de visite',
        noteCount: 'Écrire {{count}} notes de visite',
        twilightVisitCount: 'Voir {{count}} levers ou couchers de soleil',
        nightVisitCount: 'Faire {{count}} visites de nuit',
        meadowVisitCount: 'Faire {{count}} visites dans les prés',
        watersideVisitCount: 'Faire {{count}} visites au bord de l’eau',
        forestVisitCount: 'Faire {{count}} visites en forêt',
        snowVisitCount: 'Faire {{count}} visites à la neige ou en montagne',
    },
};
