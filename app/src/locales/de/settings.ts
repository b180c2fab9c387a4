import type { settings as source } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof source> = {
    title: 'Einstellungen',
    general: 'Allgemein',
    yourData: 'Deine Daten',
    language: 'Sprache',
    deviceLanguage: 'Gerätesprache',
    languages: {
        en: 'Englisch',
        fr: 'Französisch',
        de: 'Deutsch',
        it: 'Italienisch',
    },
    premiumActive: 'Aktiv',
    tagline: 'Ohne Werbung. Von Anfang an privat.',
    deleteAll: {
        action: 'Alle Daten löschen',
        title: 'Alle Daten löschen?',
        message:
            'Alle Spots, Besuche, Fotos, Videos, Trophäen und Einstellungen in Fernmark werden von diesem Handy entfernt. Das lässt sich nicht rückgängig machen.',
        kept: 'Deine Mediathek und ein vorhandenes Online-Backup bleiben erhalten.',
        confirm: 'Alles löschen',
        failed: 'Einige Daten konnten nicht gelöscht werden. Bitte versuche es erneut.',
    },
    privacy: {
        title: 'Datenschutz',
        summary: {
            title: 'Dein Tagebuch bleibt auf diesem Handy',
            message:
                'Spots, Notizen, Fotos und Videos werden hier gespeichert, und auch die Fotosuche läuft hier. Es gibt weder Werbung noch Tracking, und du brauchst kein Konto.',
        },
        outboundHeading: 'Was dein Handy verlässt',
        maps: {
            title: 'Kartenabrufe',
            message:
                'Solange eine Karte angezeigt wird, erhält ihr Anbieter deine IP-Adresse und sieht, welches Gebiet du ansiehst. Das gilt auch für Apple Karten auf dem iPhone und Google Maps auf Android. Die kleine Karte eines Spots zeigt dessen Umgebung.',
        },
        crashReports: {
            title: 'Absturzberichte',
            message:
                'Bei einem Fehler kann ein technischer Bericht an Sentry gehen, damit er behoben wird. Der Bericht enthält keine Koordinaten, Namen, Notizen oder Fotos.',
        },
        email: {
            title: 'Deine E-Mail-Adresse',
            message:
                'Nur wenn du dich anmeldest. Der Backup-Server speichert sie, um dir den Code zu senden und dein Konto zu erkennen.',
        },
        backup: {
            title: 'Online-Backup',
            message:
                'Nur wenn du ein Backup startest oder das automatische Backup einschaltest. Dein ganzes Tagebuch wird dann mit Koordinaten, Fotos und Videos verschlüsselt zum Server übertragen. Der Betreiber des Servers kann es dort lesen.',
        },
        deviceBackup: {
            title: 'Das Backup deines Handys',
            message:
                'Auf dem iPhone enthält ein iCloud- oder Computer-Backup auch dein Tagebuch. Auf Android ist Fernmark vom automatischen App-Backup ausgenommen.',
        },
        controlHeading: 'Was du entscheidest',
        sharing: {
            title: 'Teilen und Exportieren',
            message:
                'Ein geteiltes Bild zeigt den Standort nur, wenn du ihn hinzufügst. Exportierte Dateien enthalten genaue Koordinaten. Öffnest du einen Spot in einer anderen Karten-App, erhält sie seine Position.',
        },
        deletion: {
            title: 'Löschen',
            message:
                'In den Einstellungen kannst du alle Daten auf diesem Handy löschen und, getrennt davon, dein Online-Backup samt Konto. Die Originale in deiner Mediathek bleiben immer unberührt.',
        },
    },
};
