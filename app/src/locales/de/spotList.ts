import type { spotList as source } from '../en/spotList';
import type { Translation } from '../translation';

export const spotList: Translation<typeof source> = {
    searchPlaceholder: 'Nach Namen suchen',
    favourites: 'Favoriten',
    filterByActivity: 'Nach Aktivität filtern',
    sortBy: 'Sortieren nach',
    sortedBy: 'Sortieren nach: {{order}}',
    sortOrders: {
        newest: 'Zuletzt hinzugefügt',
        lastVisit: 'Zuletzt besucht',
        rating: 'Bewertung',
        nearest: 'Entfernung',
        name: 'Name',
    },
    position: {
        locating: 'Dein Standort wird gesucht\u00a0…',
        denied: 'Erlaube den Standortzugriff, um die nächsten Spots zuerst zu sehen.',
        servicesOff: 'Schalte die Ortung ein, um die nächsten Spots zuerst zu sehen.',
        unavailable: 'Dein Standort wurde nicht gefunden, darum stehen die neuesten Spots oben.',
        stale: 'Die Entfernungen gelten ab deinem letzten bekannten Standort.',
    },
    add: {
        title: 'Spot hinzufügen',
        hereHint: 'Speichere den Ort, an dem du stehst',
        coordinates: 'Koordinaten eingeben',
        coordinatesHint: 'Tippe eine Position ein oder füge sie ein',
        scanHint: 'Finde Orte, die du fotografiert hast',
        import: 'Datei importieren',
        importHint: 'Hol deine Orte aus einer anderen App',
    },
    empty: {
        title: 'Noch keine Spots',
        message:
            'Beginne mit den Orten, die schon in deinen Fotos stecken, oder speichere den, an dem du gerade stehst.',
        privacyNote: 'Die Suche lädt kein Foto hoch',
    },
    noResults: {
        title: 'Keine passenden Spots',
        message: 'Prüfe die Schreibweise oder entferne einen Filter.',
        showAll: 'Alle Spots anzeigen',
    },
    deletion: {
        title: '{{name}} löschen?',
        message:
            'Das lässt sich nicht rückgängig machen. Die Fotos in deiner Mediathek bleiben erhalten.',
        messageWithVisits_one:
            'Der Besuch wird mitgelöscht. Die Fotos in deiner Mediathek bleiben erhalten.',
        messageWithVisits_other:
            'Die {{count, number}} Besuche werden mitgelöscht. Die Fotos in deiner Mediathek bleiben erhalten.',
        done: 'Spot gelöscht',
    },
};
