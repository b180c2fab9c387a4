import type { transfer as source } from '../en/transfer';
import type { Translation } from '../translation';

export const transfer: Translation<typeof source> = {
    importTitle: 'Importa spot',
    exportTitle: 'Esporta il diario',
    restoreArchive: 'Ripristina un archivio',
    import: {
        title: 'Importa',
        introTitle: 'Porta con te i tuoi luoghi',
        introMessage:
            'Scegli un file di un’altra app. Vedrai un’anteprima prima di aggiungere qualcosa.',
        chooseFile: 'Scegli un file',
        chooseAnotherFile: 'Scegli un altro file',
        sources: {
            outdoor: 'App outdoor',
            google: 'Google Maps',
            spreadsheet: 'Fogli di calcolo',
            fernmark: 'Diario Fernmark',
        },
        privacy: 'Il file viene letto solo su questo telefono.',
        reading: 'Lettura del file…',
        failedTitle: 'Impossibile importare questo file',
        noPointsTitle: 'Nessun luogo in questo file',
        noPointsMessage:
            'Solo i singoli punti, come i waypoint, diventano spot. Tracce e percorsi no.',
        foundCount_one: '{{count, number}} luogo trovato',
        foundCount_other: '{{count, number}} luoghi trovati',
        changeFile: 'Cambia',
        activity: 'Attività dei nuovi spot',
        limitTitle_one: 'C’è ancora posto per {{count, number}} spot',
        limitTitle_other: 'C’è ancora posto per {{count, number}} spot',
        limitMessage:
            'Un diario gratuito contiene {{limit}} spot. Seleziona quelli che vuoi tenere.',
        fullTitle: 'Il tuo diario è pieno',
        fullMessage: 'Un diario gratuito contiene {{limit}} spot. Premium non ha limiti.',
        tabs: {
            new: 'Nuovi {{total, number}}',
            duplicates: 'Duplicati {{total, number}}',
            skipped: 'Saltati {{total, number}}',
        },
        emptyTabs: {
            new: 'Questo file non contiene nuovi spot.',
            duplicates: 'Nessuno di questi luoghi è già nel tuo diario.',
            skipped: 'Tutti i luoghi del file sono stati letti.',
        },
        selection: 'Selezione: {{selected, number}} su {{total, number}}',
        selectAll: 'Seleziona tutti',
        selectFirst: 'Selezionane {{total, number}}',
        selectNone: 'Deseleziona',
        row: 'Riga {{rowNumber}}',
        duplicateReason: 'Già nel tuo diario o in questo file',
        truncatedCount_one:
            '{{count, number}} spot ha un testo troppo lungo, che verrà accorciato.',
        truncatedCount_other:
            '{{count, number}} spot hanno un testo troppo lungo, che verrà accorciato.',
        truncated: {
            name: 'Nome accorciato. Il nome completo apre la nota.',
            note: 'Nota accorciata a {{limit, number}} caratteri.',
        },
        unreadCount_one:
            '{{count, number}} spot ha una data o una valutazione poco chiara, che resterà nella nota.',
        unreadCount_other:
            '{{count, number}} spot hanno una data o una valutazione poco chiara, che resterà nella nota.',
        unread: {
            date: 'Data conservata nella nota. Scrivi le date come 31 maggio 2026.',
            rating: 'Valutazione conservata nella nota. Usa valori da 1 a 5.',
        },
        skipReasons: {
            missingPosition: 'Il file non indica una posizione',
            unreadablePosition: 'Le coordinate sono illeggibili o ambigue',
            positionOutOfRange: 'La latitudine supera 90° o la longitudine 180°',
            notAPoint: 'Una linea o un’area, non un singolo luogo',
            tooManyCells:
                'Più valori che colonne. Metti tra virgolette quelli che contengono una virgola',
        },
        addedVisits_one: '{{count, number}} visita verrà aggiunta a uno spot che hai già.',
        addedVisits_other: '{{count, number}} visite verranno aggiunte a spot che hai già.',
        importSpots_one: 'Importa {{count, number}} spot',
        importSpots_other: 'Importa {{count, number}} spot',
        importVisits_one: 'Importa {{count, number}} visita',
        importVisits_other: 'Importa {{count, number}} visite',
        nothingToImport: 'Niente da importare',
        importing: 'Importazione…',
        saveFailed:
            'Non è stato importato nulla. Controlla che il telefono abbia spazio libero e riprova.',
        doneTitle: 'Aggiunto al tuo diario',
        showSpots: 'Vedi i miei spot',
    },
    export: {
        title: 'Esporta',
        format: 'Formato',
        formats: {
            zip: {
                title: 'Archivio completo',
                description: 'Tutto, con foto e video. Da ripristinare su un nuovo telefono.',
            },
            json: {
                title: 'Dati del diario',
                description: 'Spot, visite, note e progressi, senza foto né video.',
            },
            gpx: {
                title: 'Waypoint',
                description: 'Nomi, posizioni e note, per altre app di mappe e dispositivi GPS.',
            },
        },
        privacy:
            'Il file contiene la posizione esatta di ogni spot. Condividilo solo con persone di cui ti fidi.',
        action: 'Esporta come {{format}}',
        writing: 'Preparazione del file…',
        failed: 'Impossibile creare il file. Controlla che il telefono abbia spazio libero e riprova.',
        emptyTitle: 'Ancora niente da esportare',
        emptyMessage: 'Dopo aver salvato uno spot, potrai portare il tuo diario ovunque.',
    },
    omittedMedia: {
        title_one: '{{count, number}} foto o video è danneggiato o mancante',
        title_other: '{{count, number}} foto o video sono danneggiati o mancanti',
        spots: 'In: {{spotNames}}',
        exportTitle: 'Il resto è pronto',
        exportMessage:
            'L’archivio contiene tutto il resto, compresi tutti i tuoi spot, le visite e le note.',
        exportConfirm: 'Esporta il resto',
        restoreMessage: 'Tutto il resto può essere ripristinato.',
    },
    counts: {
        spotCount: 'Spot',
        visitCount: 'Visite',
        mediaCount: 'Foto, video',
    },
    restore: {
        unpacking: 'Verifica dell’archivio…',
        failedTitle: 'Impossibile ripristinare questo archivio',
        title: 'Ripristinare il diario?',
        replaceTitle: 'Sostituire il diario?',
        dates: {
            archive: 'Data dell’archivio: {{date}}, ore {{time}}.',
            backup: 'Data del backup: {{date}}, ore {{time}}.',
        },
        sides: {
            phone: 'Telefono',
            archive: 'Archivio',
            backup: 'Backup',
        },
        warning: 'Il diario su questo telefono verrà sostituito. L’azione è definitiva.',
        confirm: 'Ripristina',
        replace: 'Sostituisci',
        restoring: 'Ripristino del diario…',
        unchanged: 'Il tuo diario non è cambiato',
        done: 'Diario ripristinato',
    },
    errors: {
        emptyFile: 'Il file è vuoto.',
        fileTooLarge:
            'Il file supera {{maxMegabytes}} MB una volta estratto. Dividilo in file più piccoli.',
        tooManyPoints:
            'Il file contiene più di {{maxPointCount, number}} luoghi. Dividilo in file più piccoli.',
        unsupportedFormat:
            'Fernmark legge GPX, KML, KMZ, GeoJSON, CSV e il proprio JSON. Salva i fogli di calcolo come CSV ed estrai prima i download di Google Takeout.',
        notUtf8:
            'Il file non è in UTF-8, quindi gli accenti risulterebbero sbagliati. Salvalo di nuovo in UTF-8 (in Excel scegli «CSV UTF-8»).',
        malformedFile: 'Il file è danneggiato o incompleto. Esportalo o scaricalo di nuovo.',
        unbalancedQuote:
            'Le virgolette nella riga {{rowNumber}} sono fuori posto o non vengono chiuse. Correggile e riprova.',
        missingCoordinateColumns:
            'Nessuna colonna di coordinate trovata. Aggiungi un’intestazione con «Latitudine» e «Longitudine», in gradi. Le coordinate UTM o svizzere vanno prima convertite.',
        ambiguousCoordinateColumns:
            'L’intestazione nella riga {{rowNumber}} ha più colonne per la stessa coordinata. Tieni una sola latitudine e una sola longitudine.',
        unexpectedArchive:
            'Questo è un archivio Fernmark completo. Aprilo con «Ripristina un archivio» nelle impostazioni.',
        notAnArchive:
            'Questo non è un archivio Fernmark completo. Scegli il file ZIP che hai esportato. Per gli altri file usa «Importa spot».',
        newerVersion:
            'Questo diario viene da una versione più recente di Fernmark. Aggiorna l’app e riprova.',
        invalidSnapshot:
            'Il diario salvato è danneggiato o è stato modificato e non si può leggere.',
        corruptMedia: 'Una foto o un video del diario salvato manca o è danneggiato.',
        unknown:
            'Impossibile leggere o salvare un file. Controlla che il telefono abbia spazio libero e riprova.',
    },
};
