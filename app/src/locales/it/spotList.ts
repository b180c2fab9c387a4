import type { spotList as source } from '../en/spotList';
import type { Translation } from '../translation';

export const spotList: Translation<typeof source> = {
    searchPlaceholder: 'Cerca per nome',
    favourites: 'Preferiti',
    filterByActivity: 'Filtra per attività',
    sortBy: 'Ordina per',
    sortedBy: 'Ordina per: {{order}}',
    sortOrders: {
        newest: 'Data di aggiunta',
        lastVisit: 'Ultima visita',
        rating: 'Valutazione',
        nearest: 'Vicinanza',
        name: 'Nome',
    },
    position: {
        locating: 'Ricerca della tua posizione…',
        denied: 'Consenti l’accesso alla posizione per vedere prima gli spot più vicini.',
        servicesOff: 'Attiva la localizzazione per vedere prima gli spot più vicini.',
        unavailable: 'Posizione non trovata: vedi prima gli spot più recenti.',
        stale: 'Le distanze partono dalla tua ultima posizione nota.',
    },
    add: {
        title: 'Aggiungi uno spot',
        hereHint: 'Salva il luogo in cui ti trovi',
        coordinates: 'Inserisci le coordinate',
        coordinatesHint: 'Digita o incolla una posizione',
        scanHint: 'Ritrova i luoghi che hai fotografato',
        import: 'Importa un file',
        importHint: 'Porta qui i luoghi di un’altra app',
    },
    empty: {
        title: 'Ancora nessuno spot',
        message:
            'Inizia dai luoghi già nascosti nelle tue foto, oppure salva quello in cui ti trovi.',
        privacyNote: 'L’analisi non invia nessuna foto',
    },
    noResults: {
        title: 'Nessuno spot trovato',
        message: 'Controlla l’ortografia o togli un filtro.',
        showAll: 'Mostra tutti gli spot',
    },
    deletion: {
        title: 'Eliminare {{name}}?',
        message: 'L’azione è definitiva. Le foto restano nella tua libreria.',
        messageWithVisits_one:
            'Verrà eliminata anche la sua visita. Le foto restano nella tua libreria.',
        messageWithVisits_other:
            'Verranno eliminate anche le sue {{count, number}} visite. Le foto restano nella tua libreria.',
        done: 'Spot eliminato',
    },
};
