export const backup = {
    title: 'Online backup',
    backUpNow: 'Back up now',
    restore: 'Restore',
    done: 'Backup complete',
    failed: 'The backup didn’t finish',
    offline: 'You’re offline. Connect to back up or restore.',
    time: {
        today: 'Today at {{time}}',
        yesterday: 'Yesterday at {{time}}',
        earlier: '{{date}} at {{time}}',
    },
    signedOut: {
        title: 'Keep your journal safe',
        message:
            'Back up your spots, visits, photos and videos, and bring them to a new phone. Nothing is uploaded until you ask.',
    },
    sessionExpired: 'Sign in again',
    status: {
        none: 'Not backed up yet',
        onlyHere: 'Only on this phone',
        current: 'Backed up',
        changed: 'Changed since backup',
        running: 'Backing up…',
        keepOpen: 'Keep Fernmark open',
    },
    progress: {
        preparing: 'Preparing…',
        files: 'Photos and videos: {{completedFileCount, number}} of {{fileCount, number}}',
        finishing: 'Finishing…',
        retrying: 'Connection problem. Trying again in {{duration}}',
    },
    automatic: {
        paused: 'Paused until you renew Premium',
        blocked: 'Automatic backup needs your attention',
        title: 'Automatic backup',
        subtitle: 'On Wi-Fi, at most once a day',
    },
    conflict: {
        notice: 'Your account has a backup that differs from this phone.',
        review: 'Compare',
        title: 'Which journal do you want to keep?',
        phoneDate: 'Last change on this phone',
        phoneUnchanged: 'This phone, unchanged since',
        cloudDate: 'Latest backup',
        restore: 'Restore the backup',
        replace: 'Replace the backup',
    },
    retention: 'Your last five backups are kept.',
    cloud: {
        action: 'Restore an online backup',
        title: 'Backups',
        message:
            'Choose the backup to restore. Nothing on this phone changes until it has been downloaded and you confirm.',
        latest: 'Latest',
        usage: '{{used}} of {{quota}} used.',
        download: 'Download and restore',
        loading: 'Looking for backups…',
        loadFailed: 'Your backups couldn’t be loaded',
        emptyTitle: 'No backup in this account',
        emptyMessage:
            'Nothing has been backed up to {{email}}. Back up on your old phone first, or try another address.',
        checkAgain: 'Check again',
        otherAddress: 'Use another address',
        lockedTitle: 'Online backup is part of Premium',
        archiveHint:
            'To move your journal without Premium, export a full archive on your old phone and restore it on this one.',
    },
    errors: {
        unreachable: 'We can’t reach the server. Check your connection and try again.',
        serverUnavailable: 'The server is having trouble. Try again later.',
        rateLimited: 'Too many attempts. Try again in {{minuteCount, number}} min.',
        corruptTransfer: 'Some data arrived damaged. Try again on a steadier connection.',
        invalidCode: 'Wrong or expired code',
        invalidRequest: 'The server refused the request. Update Fernmark and try again.',
        mailUnavailable:
            'We couldn’t send the email. Check the address, or try again in a few minutes.',
        signInRequired:
            'You’ve been signed out, so backups have stopped. The journal on this phone is untouched.',
        premiumRequired: 'This account has no active Premium. Any backups it holds are kept.',
        notFound: 'This backup is no longer on the server. Choose another one.',
        concurrentChange: 'Your journal kept changing during the backup. Try again.',
        quotaExceeded:
            'Your backup storage is full. Remove some recently added videos or photos and try again.',
        snapshotTooLarge: 'Your journal is too large for online backup. Export an archive instead.',
        mediaTooLarge:
            'A video of “{{spotName}}” is too large to back up. Remove it and try again.',
        damagedMedia:
            'A photo or video of “{{spotName}}” is damaged on this phone. Remove it and try again.',
        diskFull: 'This phone needs at least {{size}} of free storage. Free some up and try again.',
    },
};
