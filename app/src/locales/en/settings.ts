export const settings = {
    title: 'Settings',
    general: 'General',
    yourData: 'Your data',
    language: 'Language',
    deviceLanguage: 'Device language',
    languages: {
        en: 'English',
        fr: 'French',
        de: 'German',
        it: 'Italian',
    },
    premiumActive: 'Active',
    tagline: 'No ads. Private by default.',
    deleteAll: {
        action: 'Delete all data',
        title: 'Delete all data?',
        message:
            'Every spot, visit, photo, video, trophy and setting in Fernmark is removed from this phone. This cannot be undone.',
        kept: 'Your photo library and any online backup are kept.',
        confirm: 'Delete everything',
        failed: 'Some data could not be deleted. Please try again.',
    },
    privacy: {
        title: 'Privacy',
        summary: {
            title: 'Your journal stays on this phone',
            message:
                'Spots, notes, photos and videos are stored here, and the photo scan runs here too. There are no ads and no tracking, and you need no account.',
        },
        outboundHeading: 'What leaves your phone',
        maps: {
            title: 'Map requests',
            message:
                'While a map is on screen, its provider receives your IP address and sees which area you are viewing. So does Apple Maps on iPhone, or Google Maps on Android. A spot’s small map shows the area around that spot.',
        },
        crashReports: {
            title: 'Crash reports',
            message:
                'If the app fails, a technical report may be sent to Sentry so that the fault can be fixed. It holds no coordinates, names, notes or photos.',
        },
        email: {
            title: 'Your email address',
            message:
                'Only if you sign in. The backup server stores it to send your code and to recognise your account.',
        },
        backup: {
            title: 'Online backup',
            message:
                'Only if you start a backup or turn on automatic backup. Your whole journal, with its coordinates, photos and videos, is then encrypted on its way to the server. The server’s operator can read it there.',
        },
        deviceBackup: {
            title: 'Your phone’s own backup',
            message:
                'On iPhone, an iCloud or computer backup of the phone includes your journal. On Android, Fernmark is left out of the automatic app backup.',
        },
        controlHeading: 'What you decide',
        sharing: {
            title: 'Sharing and exporting',
            message:
                'A shared card shows a location only if you include it. Exported files hold exact coordinates, and opening a spot in another maps app hands its position to that app.',
        },
        deletion: {
            title: 'Deleting',
            message:
                'In Settings you can delete all data on this phone and, separately, your online backup and account. The originals in your photo library are never touched.',
        },
    },
};
