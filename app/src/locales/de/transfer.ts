import type { transfer as source } from '../en/transfer';
import type { Translation } from '../translation';

export const transfer: Translation<typeof source> = {
    importTitle: 'Spots importieren',
    exportTitle: 'Tagebuch exportieren',
    restoreArchive: 'Archiv wiederherstellen',
    import: {
        title: 'Import',
        introTitle: 'Bring deine Orte mit',
        introMessage:
            'Wähle eine Datei aus einer anderen App. Du siehst eine Vorschau, bevor etwas hinzugefügt wird.',
        chooseFile: 'Datei wählen',
        chooseAnotherFile: 'Andere Datei wählen',
        sources: {
            outdoor: 'Outdoor-Apps',
            google: 'Google Maps',
            spreadsheet: 'Tabellen',
            fernmark: 'Fernmark-Tagebuch',
        },
        privacy: 'Die Datei wird nur auf diesem Handy gelesen.',
        reading: 'Datei wird gelesen\u00a0…',
        failedTitle: 'Diese Datei lässt sich nicht importieren',
        noPointsTitle: 'Keine Orte in dieser Datei',
        noPointsMessage:
            'Nur einzelne Punkte wie Wegpunkte werden zu Spots. Tracks und Routen nicht.',
        foundCount_one: '{{count, number}} Ort gefunden',
        foundCount_other: '{{count, number}} Orte gefunden',
        changeFile: 'Ändern',
        activity: 'Aktivität der neuen Spots',
        limitTitle_one: 'Noch Platz für {{count, number}} Spot',
        limitTitle_other: 'Noch Platz für {{count, number}} Spots',
        limitMessage:
            'Ein Gratis-Tagebuch fasst {{limit}} Spots. Wähle aus, welche du behalten möchtest.',
        fullTitle: 'Dein Tagebuch ist voll',
        fullMessage: 'Ein Gratis-Tagebuch fasst {{limit}} Spots. Premium hat kein Limit.',
        tabs: {
            new: 'Neu {{total, number}}',
            duplicates: 'Doppelt {{total, number}}',
            skipped: 'Ignoriert {{total, number}}',
        },
        emptyTabs: {
            new: 'Diese Datei enthält keine neuen Spots.',
            duplicates: 'Keiner dieser Orte ist schon in deinem Tagebuch.',
            skipped: 'Alle Orte in der Datei konnten gelesen werden.',
        },
        selection: '{{selected, number}} von {{total, number}} ausgewählt',
        selectAll: 'Alle wählen',
        selectFirst: '{{total, number}} wählen',
        selectNone: 'Keine wählen',
        row: 'Zeile {{rowNumber}}',
        duplicateReason: 'Schon in deinem Tagebuch oder in dieser Datei',
        truncatedCount_one: 'Bei {{count, number}} Spot ist der Text zu lang und wird gekürzt.',
        truncatedCount_other: 'Bei {{count, number}} Spots ist der Text zu lang und wird gekürzt.',
        truncated: {
            name: 'Name gekürzt. Der volle Name steht in der Notiz.',
            note: 'Notiz auf {{limit, number}} Zeichen gekürzt.',
        },
        unreadCount_one:
            'Bei {{count, number}} Spot ist das Datum oder die Bewertung unklar. Die Angabe kommt in die Notiz.',
        unreadCount_other:
            'Bei {{count, number}} Spots ist das Datum oder die Bewertung unklar. Die Angabe kommt in die Notiz.',
        unread: {
            date: 'Datum steht in der Notiz. Schreibe es wie 31.05.2026.',
            rating: 'Bewertung steht in der Notiz. Verwende 1 bis 5.',
        },
        skipReasons: {
            missingPosition: 'Die Datei nennt keine Position',
            unreadablePosition: 'Die Koordinaten sind unlesbar oder mehrdeutig',
            positionOutOfRange: 'Breitengrad über 90° oder Längengrad über 180°',
            notAPoint: 'Eine Linie oder Fläche, kein einzelner Ort',
            tooManyCells: 'Mehr Werte als Spalten. Setze Werte mit Komma in Anführungszeichen',
        },
        addedVisits_one: '{{count, number}} Besuch wird bei einem vorhandenen Spot ergänzt.',
        addedVisits_other: '{{count, number}} Besuche werden bei vorhandenen Spots ergänzt.',
        importSpots_one: '{{count, number}} Spot importieren',
        importSpots_other: '{{count, number}} Spots importieren',
        importVisits_one: '{{count, number}} Besuch importieren',
        importVisits_other: '{{count, number}} Besuche importieren',
        nothingToImport: 'Nichts zu importieren',
        importing: 'Import läuft\u00a0…',
        saveFailed:
            'Es wurde nichts importiert. Prüfe, ob dein Handy freien Speicher hat, und versuche es erneut.',
        doneTitle: 'Zum Tagebuch hinzugefügt',
        showSpots: 'Meine Spots ansehen',
    },
    export: {
        title: 'Export',
        format: 'Format',
        formats: {
            zip: {
                title: 'Vollständiges Archiv',
                description:
                    'Alles, mit Fotos und Videos. Zum Wiederherstellen auf einem neuen Handy.',
            },
            json: {
                title: 'Tagebuchdaten',
                description: 'Spots, Besuche, Notizen und Fortschritt, ohne Fotos und Videos.',
            },
            gpx: {
                title: 'Wegpunkte',
                description:
                    'Namen, Positionen und Notizen, für andere Karten-Apps und GPS-Geräte.',
            },
        },
        privacy:
            'Die Datei enthält die genaue Position jedes Spots. Teile sie nur mit Menschen, denen du vertraust.',
        action: 'Als {{format}} exportieren',
        writing: 'Datei wird vorbereitet\u00a0…',
        failed: 'Die Datei konnte nicht erstellt werden. Prüfe, ob dein Handy freien Speicher hat, und versuche es erneut.',
        emptyTitle: 'Noch nichts zu exportieren',
        emptyMessage:
            'Sobald du einen Spot gespeichert hast, kannst du dein Tagebuch überallhin mitnehmen.',
    },
    omittedMedia: {
        title_one: '{{count, number}} Foto oder Video ist beschädigt oder fehlt',
        title_other: '{{count, number}} Fotos oder Videos sind beschädigt oder fehlen',
        spots: 'Betrifft: {{spotNames}}',
        exportTitle: 'Der Rest ist bereit',
        exportMessage:
            'Das Archiv enthält alles andere, auch all deine Spots, Besuche und Notizen.',
        exportConfirm: 'Den Rest exportieren',
        restoreMessage: 'Alles andere lässt sich wiederherstellen.',
    },
    counts: {
        spotCount: 'Spots',
        visitCount: 'Besuche',
        mediaCount: 'Fotos, Videos',
    },
    restore: {
        unpacking: 'Archiv wird geprüft\u00a0…',
        failedTitle: 'Dieses Archiv lässt sich nicht wiederherstellen',
        title: 'Tagebuch wiederherstellen?',
        replaceTitle: 'Tagebuch ersetzen?',
        dates: {
            archive: 'Dieses Archiv ist vom {{date}} um {{time}} Uhr.',
            backup: 'Dieses Backup ist vom {{date}} um {{time}} Uhr.',
        },
        sides: {
            phone: 'Handy',
            archive: 'Archiv',
            backup: 'Backup',
        },
        warning:
            'Das Tagebuch auf diesem Handy wird ersetzt. Das lässt sich nicht rückgängig machen.',
        confirm: 'Wiederherstellen',
        replace: 'Ersetzen',
        restoring: 'Tagebuch wird wiederhergestellt\u00a0…',
        unchanged: 'Dein Tagebuch ist unverändert',
        done: 'Tagebuch wiederhergestellt',
    },
    errors: {
        emptyFile: 'Die Datei ist leer.',
        fileTooLarge:
            'Die Datei ist entpackt größer als {{maxMegabytes}} MB. Teile sie in kleinere Dateien auf.',
        tooManyPoints:
            'Die Datei enthält mehr als {{maxPointCount, number}} Orte. Teile sie in kleinere Dateien auf.',
        unsupportedFormat:
            'Fernmark liest GPX, KML, KMZ, GeoJSON, CSV und das eigene JSON. Speichere Tabellen als CSV und entpacke einen Google-Takeout-Download zuerst.',
        notUtf8:
            'Die Datei ist kein UTF-8-Text, Umlaute würden also falsch gelesen. Speichere sie erneut als UTF-8 (in Excel als „CSV UTF-8“).',
        malformedFile:
            'Die Datei ist beschädigt oder unvollständig. Exportiere sie neu oder lade sie erneut herunter.',
        unbalancedQuote:
            'Ein Anführungszeichen in Zeile {{rowNumber}} steht falsch oder wird nicht geschlossen. Korrigiere es und versuche es erneut.',
        missingCoordinateColumns:
            'Keine Koordinatenspalten gefunden. Ergänze eine Kopfzeile mit „Breitengrad“ und „Längengrad“. UTM- oder Schweizer Koordinaten musst du zuerst in Grad umrechnen.',
        ambiguousCoordinateColumns:
            'Die Kopfzeile in Zeile {{rowNumber}} hat mehrere Spalten für dieselbe Koordinate. Behalte je einen Breiten- und Längengrad.',
        unexpectedArchive:
            'Das ist ein vollständiges Fernmark-Archiv. Öffne es in den Einstellungen mit „Archiv wiederherstellen“.',
        notAnArchive:
            'Das ist kein vollständiges Fernmark-Archiv. Wähle die exportierte ZIP-Datei. Für andere Dateien gibt es „Spots importieren“.',
        newerVersion:
            'Dieses Tagebuch stammt aus einer neueren Version von Fernmark. Aktualisiere die App und versuche es erneut.',
        invalidSnapshot:
            'Das gespeicherte Tagebuch ist beschädigt oder wurde verändert und lässt sich nicht lesen.',
        corruptMedia: 'Ein Foto oder Video des gespeicherten Tagebuchs fehlt oder ist beschädigt.',
        unknown:
            'Eine Datei konnte nicht gelesen oder gespeichert werden. Prüfe, ob dein Handy freien Speicher hat, und versuche es erneut.',
    },
};
