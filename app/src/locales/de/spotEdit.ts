import type { spotEdit as source } from '../en/spotEdit';
import type { Translation } from '../translation';

export const spotEdit: Translation<typeof source> = {
    newTitle: 'Neuer Spot',
    editTitle: 'Spot bearbeiten',
    name: 'Name',
    namePlaceholder: 'Wie heißt dieser Spot?',
    activity: 'Aktivität',
    coordinates: 'Koordinaten',
    coordinatesPlaceholder: 'Hier eingeben',
    adjust: 'Ändern',
    adjustLabel: 'Auf der Karte ändern',
    map: 'Karte',
    mapLabel: 'Auf der Karte wählen',
    note: 'Notiz',
    notePlaceholder: 'Der Weg dorthin, die beste Zeit, was mit muss',
    save: 'Spot speichern',
    saved: 'Spot gespeichert',
    accuracyWarning: {
        title: 'Nur auf {{distance}} genau',
        message: 'Speichere trotzdem oder verschiebe die Markierung.',
    },
    origins: {
        device: 'Dein Standort',
        staleFix: 'Dein letzter bekannter Standort',
        mapCentre: 'Kartenmitte, nicht dein Standort',
        map: 'Auf der Karte gesetzt',
        photos: 'Aus deinen Fotos',
    },
    readAs: 'Gelesen als {{coordinates}}',
    picker: {
        title: 'Aktivität wählen',
        family: 'Familie',
        activities: 'Aktivitäten: {{family}}',
    },
    errors: {
        nameRequired: 'Gib dem Spot einen Namen, um ihn zu speichern',
        nameTooLong: 'Kürze den Namen auf {{maxNameLength, number}} Zeichen',
        noteTooLong: 'Kürze die Notiz auf {{maxNoteLength, number}} Zeichen',
        activityRequired: 'Jeder Spot braucht eine Aktivität',
        empty: 'Gib Koordinaten ein oder wähle den Spot auf der Karte',
        unrecognised: 'Gib Breite und Länge ein, zum Beispiel 46.5, 8.25',
        incomplete: 'Das ist nur ein Wert. Gib beide ein, zum Beispiel 46.5, 8.25',
        ambiguousCommas:
            'Die Kommas sind mehrdeutig. Trenne Breite und Länge mit einem Leerzeichen',
        ambiguousHemisphere:
            'O steht je nach Sprache für Ost oder West. Schreibe E (Ost) oder W (West)',
        conflictingHemispheres:
            'Die Richtungen widersprechen sich. Verwende einmal N oder S und einmal E oder W, ohne Minus',
        latitudeRange: 'Die Breite muss zwischen −90 und 90 liegen',
        longitudeRange: 'Die Länge muss zwischen −180 und 180 liegen',
        minutesRange: 'Minuten und Sekunden müssen kleiner als 60 sein',
        projectedGrid:
            'Das sieht nach Schweizer oder UTM-Koordinaten aus. Gib sie in Grad (WGS 84) ein',
        linkWithoutPosition:
            'In diesem Link wurden keine Koordinaten gefunden. Öffne ihn und kopiere sie aus der Karte',
        visitInFuture: 'Ein Besuch kann nicht in der Zukunft liegen',
        spotLimitReached:
            'Ein Gratis-Tagebuch fasst {{freeSpotLimit, number}} Spots. Für diesen brauchst du Premium.',
        mediaLimitReached:
            'Ein Spot fasst bis zu {{maxMediaCount, number}} Fotos und Videos. Entferne einige, um zu speichern.',
        saveFailed:
            'Speichern fehlgeschlagen. Nichts ist verloren: Prüfe den freien Speicher und versuche es erneut.',
    },
    discard: {
        title: 'Änderungen verwerfen?',
        message: 'Deine Eingaben sind noch nicht gespeichert.',
    },
    draft: {
        restored: 'Deine ungespeicherten Änderungen sind wieder da.',
        title: 'Ein Spot ist noch nicht gespeichert',
        message: 'Stelle ihn zuerst fertig oder verwirf ihn, um den neuen anzulegen.',
        namedMessage:
            'Stelle zuerst „{{name}}“ fertig oder verwirf den Entwurf, um den neuen Spot anzulegen.',
        resume: 'Spot fertigstellen',
        replace: 'Verwerfen und neu anlegen',
    },
    here: {
        locating: {
            title: 'Standort wird gesucht\u00a0…',
            message: 'Unter freiem Himmel geht es am schnellsten.',
        },
        denied: {
            title: 'Kein Zugriff auf den Standort',
            message:
                'Erlaube ihn in den Einstellungen deines Handys oder setze diesen Spot selbst.',
        },
        servicesOff: {
            title: 'Die Ortung ist ausgeschaltet',
            message:
                'Schalte sie in den Einstellungen deines Handys ein und versuche es erneut, oder setze diesen Spot selbst.',
        },
        timeout: {
            title: 'Kein Standort gefunden',
            message:
                'Felsen, Bäume und Dächer können das Signal stören. Versuche es im Freien erneut oder setze diesen Spot selbst.',
        },
        useMapCentre: 'Kartenmitte verwenden',
        setManually: 'Selbst setzen',
    },
};
