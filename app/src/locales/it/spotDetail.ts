import type { spotDetail as source } from '../en/spotDetail';
import type { Translation } from '../translation';

export const spotDetail: Translation<typeof source> = {
    visits: 'Visite',
    visitStat_one: 'Visita',
    visitStat_other: 'Visite',
    lastVisit: 'Ultima visita',
    firstVisit: 'Prima visita',
    noVisitsMessage:
        'Registra ogni volta che vieni qui. Ogni giorno all’aperto fa crescere il tuo mondo.',
    showEarlier_one: 'Mostra {{count, number}} visita precedente',
    showEarlier_other: 'Mostra {{count, number}} visite precedenti',
    delete: 'Elimina spot',
    deleteHint: 'Le foto nella tua libreria restano',
    missing: {
        title: 'Questo spot non esiste più',
        message: 'Non è più nel tuo diario.',
    },
};
