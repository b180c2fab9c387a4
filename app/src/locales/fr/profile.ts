import type { profile as source } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {
    title: 'Profil',
    level: 'Niveau {{level}}',
    xpSummary: '{{xp, number}} XP · niveau {{nextLevel}} dans {{remainingXp, number}}\u00a0XP',
    levelProgress: 'Progression vers le niveau {{nextLevel}}',
    streak: {
        weekCount_one: '{{count}} semaine de suite',
        weekCount_other: '{{count}} semaines de suite',
        notStarted: 'Pas encore de série',
        ended: 'Série terminée',
        hints: {
            notStarted: 'Notez une visite pour la lancer.',
            pending: 'Sortez d’ici dimanche pour la prolonger.',
            ended: 'Votre prochaine visite en lance une autre.',
        },
        recentWeeks: 'Semaines dehors\u00a0: {{activeCount}} sur les {{totalCount}} dernières',
    },
    stats: {
        spots_one: 'Spot',
        spots_other: 'Spots',
        visits_one: 'Visite',
        visits_other: 'Visites',
        days_one: 'Jour dehors',
        days_other: 'Jours dehors',
    },
    chart: {
        title: 'Visites par mois',
        period: '12 derniers mois',
        empty: 'Notez une visite et votre année prendra forme ici.',
    },
    yearInReview: {
        title: 'Rétrospective',
        subtitle: 'Votre année dehors en une image',
    },
};
