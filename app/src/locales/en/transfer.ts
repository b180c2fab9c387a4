export const transfer = {
    importTitle: 'Import spots',
    exportTitle: 'Export journal',
    restoreArchive: 'Restore an archive',
    import: {
        title: 'Import',
        introTitle: 'Bring your places with you',
        introMessage: 'Choose a file from another app. You see a preview before anything is added.',
        chooseFile: 'Choose a file',
        chooseAnotherFile: 'Choose another file',
        sources: {
            outdoor: 'Outdoor apps',
            google: 'Google Maps',
            spreadsheet: 'Spreadsheets',
            fernmark: 'Fernmark journal',
        },
        privacy: 'The file is read on this phone only.',
        reading: 'Reading the file…',
        failedTitle: 'This file can’t be imported',
        noPointsTitle: 'No places in this file',
        noPointsMessage:
            'Only single points, such as waypoints, become spots. Tracks and routes don’t.',
        foundCount_one: '{{count, number}} place found',
        foundCount_other: '{{count, number}} places found',
        changeFile: 'Change',
        activity: 'Activity for the new spots',
        limitTitle_one: 'Room for {{count, number}} more spot',
        limitTitle_other: 'Room for {{count, number}} more spots',
        limitMessage: 'A free journal holds {{limit}} spots. Tick the ones you want to keep.',
        fullTitle: 'Your journal is full',
        fullMessage: 'A free journal holds {{limit}} spots. Premium has no limit.',
        tabs: {
            new: 'New {{total, number}}',
            duplicates: 'Duplicates {{total, number}}',
            skipped: 'Skipped {{total, number}}',
        },
        emptyTabs: {
            new: 'This file has no new spots.',
            duplicates: 'None of these places is in your journal yet.',
            skipped: 'Every place in the file could be read.',
        },
        selection: '{{selected, number}} of {{total, number}} selected',
        selectAll: 'Select all',
        selectFirst: 'Select {{total, number}}',
        selectNone: 'Clear',
        row: 'Row {{rowNumber}}',
        duplicateReason: 'Already in your journal or in this file',
        truncatedCount_one:
            '{{count, number}} spot has text that is too long and will be shortened.',
        truncatedCount_other:
            '{{count, number}} spots have text that is too long and will be shortened.',
        truncated: {
            name: 'Name shortened. The full name starts the note.',
            note: 'Note shortened to {{limit, number}} characters.',
        },
        unreadCount_one:
            '{{count, number}} spot has a date or rating that is unclear. It will be kept in the note.',
        unreadCount_other:
            '{{count, number}} spots have a date or rating that is unclear. It will be kept in the note.',
        unread: {
            date: 'Date kept in the note. Write dates like 31 May 2026.',
            rating: 'Rating kept in the note. Write ratings from 1 to 5.',
        },
        skipReasons: {
            missingPosition: 'The file gives no position',
            unreadablePosition: 'The coordinates are unreadable or ambiguous',
            positionOutOfRange: 'Latitude is beyond 90° or longitude beyond 180°',
            notAPoint: 'A line or an area, not a single place',
            tooManyCells: 'More values than columns. Put values that contain a comma in quotes',
        },
        addedVisits_one: '{{count, number}} visit will be added to a spot you already have.',
        addedVisits_other: '{{count, number}} visits will be added to spots you already have.',
        importSpots_one: 'Import {{count, number}} spot',
        importSpots_other: 'Import {{count, number}} spots',
        importVisits_one: 'Import {{count, number}} visit',
        importVisits_other: 'Import {{count, number}} visits',
        nothingToImport: 'Nothing to import',
        importing: 'Importing…',
        saveFailed: 'Nothing was imported. Check that your phone has free storage, then try again.',
        doneTitle: 'Added to your journal',
        showSpots: 'See my spots',
    },
    export: {
        title: 'Export',
        format: 'Format',
        formats: {
            zip: {
                title: 'Full archive',
                description: 'Everything, with photos and videos. Restore it on a new phone.',
            },
            json: {
                title: 'Journal data',
                description: 'Spots, visits, notes and progress, without photos or videos.',
            },
            gpx: {
                title: 'Waypoints',
                description: 'Names, positions and notes, for other map apps and GPS devices.',
            },
        },
        privacy:
            'The file holds the exact position of every spot. Share it only with people you trust.',
        action: 'Export as {{format}}',
        writing: 'Preparing the file…',
        failed: 'The file could not be created. Check that your phone has free storage, then try again.',
        emptyTitle: 'Nothing to export yet',
        emptyMessage: 'Once you have saved a spot, you can take your journal anywhere.',
    },
    omittedMedia: {
        title_one: '{{count, number}} photo or video is damaged or missing',
        title_other: '{{count, number}} photos or videos are damaged or missing',
        spots: 'From: {{spotNames}}',
        exportTitle: 'The rest is ready',
        exportMessage:
            'The archive holds everything else, including all your spots, visits and notes.',
        exportConfirm: 'Export the rest',
        restoreMessage: 'Everything else can be restored.',
    },
    counts: {
        spotCount: 'Spots',
        visitCount: 'Visits',
        mediaCount: 'Photos, videos',
    },
    restore: {
        unpacking: 'Checking the archive…',
        failedTitle: 'This archive can’t be restored',
        title: 'Restore your journal?',
        replaceTitle: 'Replace your journal?',
        dates: {
            archive: 'This archive was made on {{date}} at {{time}}.',
            backup: 'This backup was made on {{date}} at {{time}}.',
        },
        sides: {
            phone: 'This phone',
            archive: 'Archive',
            backup: 'Backup',
        },
        warning: 'The journal on this phone will be replaced. This cannot be undone.',
        confirm: 'Restore',
        replace: 'Replace',
        restoring: 'Restoring your journal…',
        unchanged: 'Your journal has not changed',
        done: 'Journal restored',
    },
    errors: {
        emptyFile: 'The file is empty.',
        fileTooLarge:
            'The file is larger than {{maxMegabytes}} MB once unpacked. Split it into smaller files.',
        tooManyPoints:
            'The file has more than {{maxPointCount, number}} places. Split it into smaller files.',
        unsupportedFormat:
            'Fernmark reads GPX, KML, KMZ, GeoJSON, CSV and its own JSON. Save a spreadsheet as CSV, and unzip a Google Takeout download first.',
        notUtf8:
            'The file isn’t saved as UTF-8 text, so its accents would come out wrong. Save it again as UTF-8 (in Excel, choose “CSV UTF-8”).',
        malformedFile: 'The file is damaged or incomplete. Export or download it again.',
        unbalancedQuote:
            'A quotation mark in row {{rowNumber}} is out of place or never closed. Correct it and try again.',
        missingCoordinateColumns:
            'No coordinate columns were found. Add a header row with “Latitude” and “Longitude”, in degrees. Grids such as UTM or the Swiss grid need converting first.',
        ambiguousCoordinateColumns:
            'The header in row {{rowNumber}} has several columns for the same coordinate. Keep one latitude and one longitude.',
        unexpectedArchive:
            'This is a full Fernmark archive. Open it with “Restore an archive” in Settings.',
        notAnArchive:
            'This isn’t a complete Fernmark archive. Choose the ZIP file you exported. For other files, use “Import spots”.',
        newerVersion:
            'This journal was saved by a newer version of Fernmark. Update the app and try again.',
        invalidSnapshot: 'The saved journal is damaged or has been edited, so it can’t be read.',
        corruptMedia: 'A photo or video of the saved journal is missing or damaged.',
        unknown:
            'A file could not be read or saved. Check that your phone has free storage, then try again.',
    },
};
