import type { backup as source } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof source> = {
    title: 'Online-Backup',
    backUpNow: 'Jetzt sichern',
    restore: 'Wiederherstellen',
    done: 'Backup abgeschlossen',
    failed: 'Das Backup wurde nicht abgeschlossen',
    offline: 'Du bist offline. Zum Sichern und Wiederherstellen brauchst du eine Verbindung.',
    time: {
        today: 'Heute um {{time}}',
        yesterday: 'Gestern um {{time}}',
        earlier: '{{date}} um {{time}}',
    },
    signedOut: {
        title: 'Sichere dein Tagebuch',
        message:
            'Sichere Spots, Besuche, Fotos und Videos und hol sie auf ein neues Handy. Hochgeladen wird erst, wenn du es willst.',
    },
    sessionExpired: 'Melde dich erneut an',
    status: {
        none: 'Noch nicht gesichert',
        onlyHere: 'Nur auf diesem Handy',
        current: 'Gesichert',
        changed: 'Seit dem Backup geändert',
        running: 'Backup läuft\u00a0…',
        keepOpen: 'Lass Fernmark geöffnet',
    },
    progress: {
        preparing: 'Wird vorbereitet\u00a0…',
        files: 'Fotos und Videos: {{completedFileCount, number}} von {{fileCount, number}}',
        finishing: 'Wird abgeschlossen\u00a0…',
        retrying: 'Verbindungsproblem. Neuer Versuch in {{duration}}',
    },
    automatic: {
        paused: 'Pausiert, bis du Premium verlängerst',
        blocked: 'Das automatische Backup ist angehalten',
        title: 'Automatisches Backup',
        subtitle: 'Im WLAN, höchstens einmal täglich',
    },
    conflict: {
        notice: 'In deinem Konto liegt ein Backup, das von diesem Handy abweicht.',
        review: 'Vergleichen',
        title: 'Welches Tagebuch willst du behalten?',
        phoneDate: 'Letzte Änderung auf diesem Handy',
        phoneUnchanged: 'Dieses Handy, unverändert seit',
        cloudDate: 'Neuestes Backup',
        restore: 'Backup wiederherstellen',
        replace: 'Backup ersetzen',
    },
    retention: 'Deine letzten fünf Backups bleiben erhalten.',
    cloud: {
        action: 'Online-Backup wiederherstellen',
        title: 'Backups',
        message:
            'Wähle das Backup, das du wiederherstellen willst. Auf diesem Handy ändert sich erst etwas, wenn es geladen ist und du bestätigst.',
        latest: 'Neuestes',
        usage: '{{used}} von {{quota}} belegt.',
        download: 'Laden und wiederherstellen',
        loading: 'Backups werden gesucht\u00a0…',
        loadFailed: 'Deine Backups konnten nicht geladen werden',
        emptyTitle: 'Kein Backup in diesem Konto',
        emptyMessage:
            'Für {{email}} wurde nichts gesichert. Erstelle zuerst auf deinem alten Handy ein Backup oder versuche eine andere Adresse.',
        checkAgain: 'Erneut prüfen',
        otherAddress: 'Andere Adresse verwenden',
        lockedTitle: 'Das Online-Backup gehört zu Premium',
        archiveHint:
            'Ohne Premium kannst du auf dem alten Handy ein vollständiges Archiv exportieren und es hier wiederherstellen.',
    },
    errors: {
        unreachable:
            'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
        serverUnavailable: 'Der Server hat gerade ein Problem. Versuche es später erneut.',
        rateLimited: 'Zu viele Versuche. Versuche es in {{minuteCount, number}} Min. erneut.',
        corruptTransfer:
            'Einige Daten kamen beschädigt an. Versuche es mit einer stabileren Verbindung erneut.',
        invalidCode: 'Falscher oder abgelaufener Code',
        invalidRequest:
            'Der Server hat die Anfrage abgelehnt. Aktualisiere Fernmark und versuche es erneut.',
        mailUnavailable:
            'Die E-Mail konnte nicht gesendet werden. Prüfe die Adresse oder versuche es in ein paar Minuten erneut.',
        signInRequired:
            'Du wurdest abgemeldet, deshalb gibt es keine neuen Backups. Das Tagebuch auf diesem Handy ist unverändert.',
        premiumRequired:
            'Dieses Konto hat kein aktives Premium. Vorhandene Backups bleiben erhalten.',
        notFound: 'Dieses Backup liegt nicht mehr auf dem Server. Wähle ein anderes.',
        concurrentChange:
            'Dein Tagebuch hat sich während des Backups mehrmals geändert. Versuche es erneut.',
        quotaExceeded:
            'Dein Backup-Speicher ist voll. Entferne einige kürzlich hinzugefügte Videos oder Fotos und versuche es erneut.',
        snapshotTooLarge:
            'Dein Tagebuch ist zu groß für das Online-Backup. Exportiere stattdessen ein Archiv.',
        mediaTooLarge:
            'Ein Video von „{{spotName}}“ ist zu groß für das Backup. Entferne es und versuche es erneut.',
        damagedMedia:
            'Ein Foto oder Video von „{{spotName}}“ ist auf diesem Handy beschädigt. Entferne es und versuche es erneut.',
        diskFull:
            'Dieses Handy braucht mindestens {{size}} freien Speicher. Schaffe Platz und versuche es erneut.',
    },
};
