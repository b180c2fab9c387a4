import type { profile as source } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {
    title: 'Profilo',
    level: 'Livello {{level}}',
    xpSummary: '{{xp, number}} XP · {{remainingXp, number}} al livello {{nextLevel}}',
    levelProgress: 'Progresso verso il livello {{nextLevel}}',
    streak: {
        weekCount_one: 'Serie di {{count}} settimana',
        weekCount_other: 'Serie di {{count}} settimane',
        notStarted: 'Ancora nessuna serie',
        ended: 'Serie interrotta',
        hints: {
            notStarted: 'Registra una visita per iniziare.',
            pending: 'Esci entro domenica per continuarla.',
            ended: 'La prossima visita ne avvia una nuova.',
        },
        recentWeeks: 'All’aperto in {{activeCount}} delle ultime {{totalCount}} settimane',
    },
    stats: {
        spots_one: 'Spot',
        spots_other: 'Spot',
        visits_one: 'Visita',
        visits_other: 'Visite',
        days_one: 'Giorno fuori',
        days_other: 'Giorni fuori',
    },
    chart: {
        title: 'Visite al mese',
        period: 'Ultimi 12 mesi',
        empty: 'Registra una visita e il tuo anno prenderà forma qui.',
    },
    yearInReview: {
        title: 'Il tuo anno',
        subtitle: 'Un anno all’aperto in una cartolina',
    },
};
