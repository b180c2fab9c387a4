import type { onboarding as source } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof source> = {
    journal: {
        title: 'Conserva i luoghi dove vuoi tornare',
        message:
            'Salva uno spot con un tocco, poi aggiungi foto, stelle e una nota per ogni visita. Tutto resta sul tuo telefono.',
        sampleSpotName: 'Isola dei Tre Pini',
    },
    discovery: {
        title: 'Le tue foto sanno già la strada',
        message:
            'Fernmark legge dove hai scattato le foto e ti propone gli spot dimenticati. Nessuna foto viene inviata.',
        sampleResult: '7 spot dimenticati ritrovati',
    },
    world: {
        title: 'Esci e fai crescere il tuo mondo',
        message:
            'Ogni spot trova posto in un piccolo mondo 3D che segue le stagioni vere e l’ora del giorno.',
    },
    getStarted: 'Inizia',
    setup: {
        title: 'Prima di partire',
        message: 'Potrai cambiare tutto in seguito.',
    },
    permissions: {
        title: 'Autorizzazioni',
        optional: 'Sono entrambe facoltative. Fernmark funziona anche senza.',
        allow: 'Configura',
        granted: 'Consentito',
        limited: 'Alcune foto',
        approximate: 'Approssimativa',
        photoLibrary: {
            title: 'Foto',
            message:
                'Ritrova spot dimenticati nella tua libreria. L’analisi avviene solo su questo telefono.',
            allow: 'Configura l’accesso alle foto',
        },
        location: {
            title: 'Posizione',
            message: 'Colloca uno spot dove ti trovi. Usata solo quando l’app è aperta.',
            allow: 'Configura l’accesso alla posizione',
        },
    },
    restoreHeading: 'Hai già un diario?',
};
