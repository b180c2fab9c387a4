import type { spotEdit as source } from '../en/spotEdit';
import type { Translation } from '../translation';

export const spotEdit: Translation<typeof source> = {
    newTitle: 'Nuovo spot',
    editTitle: 'Modifica spot',
    name: 'Nome',
    namePlaceholder: 'Dai un nome a questo spot',
    activity: 'Attività',
    coordinates: 'Coordinate',
    coordinatesPlaceholder: 'Scrivi o incolla',
    adjust: 'Sposta',
    adjustLabel: 'Sposta sulla mappa',
    map: 'Mappa',
    mapLabel: 'Scegli sulla mappa',
    note: 'Nota',
    notePlaceholder: 'Come arrivare, quando andare, cosa portare',
    save: 'Salva spot',
    saved: 'Spot salvato',
    accuracyWarning: {
        title: 'Precisione di appena {{distance}}',
        message: 'Puoi salvare comunque o spostare il segnaposto.',
    },
    origins: {
        device: 'La tua posizione',
        staleFix: 'La tua ultima posizione nota',
        mapCentre: 'Centro della mappa, non la tua posizione',
        map: 'Scelto sulla mappa',
        photos: 'Dalle tue foto',
    },
    readAs: 'Letto come {{coordinates}}',
    picker: {
        title: 'Scegli un’attività',
        family: 'Famiglia',
        activities: 'Attività: {{family}}',
    },
    errors: {
        nameRequired: 'Inserisci un nome per salvare questo spot',
        nameTooLong: 'Accorcia il nome a {{maxNameLength, number}} caratteri',
        noteTooLong: 'Accorcia la nota a {{maxNoteLength, number}} caratteri',
        activityRequired: 'Ogni spot deve avere un’attività',
        empty: 'Inserisci le coordinate o scegli lo spot sulla mappa',
        unrecognised: 'Inserisci latitudine e longitudine, per esempio 46.5, 8.25',
        incomplete: 'Manca un valore. Inseriscili entrambi, per esempio 46.5, 8.25',
        ambiguousCommas:
            'Le virgole si possono leggere in due modi. Separa latitudine e longitudine con uno spazio',
        ambiguousHemisphere: 'O può indicare ovest o, in tedesco, est. Usa W (ovest) o E (est)',
        conflictingHemispheres:
            'Le direzioni si contraddicono. Usa N o S, poi E o W, senza segno meno',
        latitudeRange: 'La latitudine deve essere compresa tra −90 e 90',
        longitudeRange: 'La longitudine deve essere compresa tra −180 e 180',
        minutesRange: 'Minuti e secondi devono essere inferiori a 60',
        projectedGrid: 'Sembrano coordinate svizzere o UTM. Inseriscile in gradi (WGS 84)',
        linkWithoutPosition:
            'Nessuna coordinata trovata in questo link. Aprilo e copiale dalla mappa',
        visitInFuture: 'Una visita non può essere nel futuro',
        spotLimitReached:
            'Un diario gratuito contiene {{freeSpotLimit, number}} spot. Per salvare questo serve Premium.',
        mediaLimitReached:
            'Uno spot contiene fino a {{maxMediaCount, number}} foto e video. Rimuovine alcuni per salvare.',
        saveFailed:
            'Impossibile salvare. Non hai perso nulla: controlla lo spazio libero sul telefono e riprova.',
    },
    discard: {
        title: 'Scartare le modifiche?',
        message: 'Quello che hai inserito non è stato salvato.',
    },
    draft: {
        restored: 'Le modifiche non salvate sono state ripristinate.',
        title: 'Hai uno spot non salvato',
        message: 'Completalo prima, oppure scartalo per creare quello nuovo.',
        namedMessage: 'Completa prima «{{name}}», oppure scartalo per creare quello nuovo.',
        resume: 'Completa quello spot',
        replace: 'Scarta e ricomincia',
    },
    here: {
        locating: {
            title: 'Ricerca della posizione…',
            message: 'A cielo aperto è più veloce.',
        },
        denied: {
            title: 'L’accesso alla posizione è disattivato',
            message:
                'Consentilo nelle impostazioni del telefono per salvare il punto in cui ti trovi, oppure posiziona tu questo spot.',
        },
        servicesOff: {
            title: 'La localizzazione è disattivata',
            message:
                'Attivala nelle impostazioni del telefono e riprova, oppure posiziona tu questo spot.',
        },
        timeout: {
            title: 'Posizione non trovata',
            message:
                'Rocce, alberi e tetti possono bloccare il segnale. Riprova all’aperto, oppure posiziona tu questo spot.',
        },
        useMapCentre: 'Usa il centro della mappa',
        setManually: 'Lo posiziono io',
    },
};
