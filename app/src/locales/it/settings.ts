import type { settings as source } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof source> = {
    title: 'Impostazioni',
    general: 'Generali',
    yourData: 'I tuoi dati',
    language: 'Lingua',
    deviceLanguage: 'Lingua di sistema',
    languages: {
        en: 'Inglese',
        fr: 'Francese',
        de: 'Tedesco',
        it: 'Italiano',
    },
    premiumActive: 'Attivo',
    tagline: 'Senza pubblicità. Privato fin dall’inizio.',
    deleteAll: {
        action: 'Elimina tutti i dati',
        title: 'Eliminare tutti i dati?',
        message:
            'Tutti gli spot, le visite, le foto, i video, i trofei e le impostazioni di Fernmark verranno rimossi da questo telefono. L’azione è definitiva.',
        kept: 'La tua libreria foto e l’eventuale backup online restano intatti.',
        confirm: 'Elimina tutto',
        failed: 'Non è stato possibile eliminare alcuni dati. Riprova.',
    },
    privacy: {
        title: 'Privacy',
        summary: {
            title: 'Il tuo diario resta su questo telefono',
            message:
                'Spot, note, foto e video sono salvati qui, e qui avviene anche l’analisi delle foto. Niente pubblicità, niente tracciamento e nessun account obbligatorio.',
        },
        outboundHeading: 'Cosa esce dal tuo telefono',
        maps: {
            title: 'Richieste di mappe',
            message:
                'Quando una mappa è sullo schermo, il suo fornitore riceve il tuo indirizzo IP e vede quale zona stai guardando. Lo stesso vale per Mappe di Apple su iPhone e Google Maps su Android. La piccola mappa di uno spot mostra la zona che lo circonda.',
        },
        crashReports: {
            title: 'Segnalazioni di errore',
            message:
                'In caso di errore, un rapporto tecnico può essere inviato a Sentry per risolvere il problema. Non contiene coordinate, nomi, note o foto.',
        },
        email: {
            title: 'Il tuo indirizzo email',
            message:
                'Solo se accedi. Il server di backup lo conserva per inviarti il codice e riconoscere il tuo account.',
        },
        backup: {
            title: 'Backup online',
            message:
                'Solo se avvii un backup o attivi il backup automatico. Tutto il diario, con coordinate, foto e video, viene cifrato durante l’invio al server. Lì il gestore del server può leggerlo.',
        },
        deviceBackup: {
            title: 'Il backup del telefono',
            message:
                'Su iPhone, il backup del telefono su iCloud o su computer include il tuo diario. Su Android, Fernmark è escluso dal backup automatico delle app.',
        },
        controlHeading: 'Cosa decidi tu',
        sharing: {
            title: 'Condivisione ed esportazione',
            message:
                'Una cartolina condivisa mostra la posizione solo se la includi. I file esportati contengono le coordinate esatte, e aprire uno spot in un’altra app di mappe le comunica la sua posizione.',
        },
        deletion: {
            title: 'Eliminazione',
            message:
                'Nelle impostazioni puoi eliminare tutti i dati da questo telefono e, separatamente, il backup online e l’account. Gli originali nella tua libreria non vengono mai toccati.',
        },
    },
};
