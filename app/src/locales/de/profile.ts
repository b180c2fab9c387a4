import type { profile as source } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {
    title: 'Profil',
    level: 'Level {{level}}',
    xpSummary: '{{xp, number}} XP · {{remainingXp, number}} bis Level {{nextLevel}}',
    levelProgress: 'Fortschritt bis Level {{nextLevel}}',
    streak: {
        weekCount_one: '{{count}} Woche in Folge',
        weekCount_other: '{{count}} Wochen in Folge',
        notStarted: 'Noch keine Serie',
        ended: 'Serie beendet',
        hints: {
            notStarted: 'Trag einen Besuch ein und leg los.',
            pending: 'Geh bis Sonntag raus, damit sie hält.',
            ended: 'Dein nächster Besuch startet eine neue.',
        },
        recentWeeks: 'In {{activeCount}} der letzten {{totalCount}} Wochen draußen',
    },
    stats: {
        spots_one: 'Spot',
        spots_other: 'Spots',
        visits_one: 'Besuch',
        visits_other: 'Besuche',
        days_one: 'Tag draußen',
        days_other: 'Tage draußen',
    },
    chart: {
        title: 'Besuche pro Monat',
        period: 'Letzte 12 Monate',
        empty: 'Trag einen Besuch ein, dann nimmt dein Jahr hier Gestalt an.',
    },
    yearInReview: {
        title: 'Dein Jahr',
        subtitle: 'Dein Rückblick auf einem Bild',
    },
};
