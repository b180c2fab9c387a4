export const account = {
    signIn: 'Sign in',
    onlyForBackup: 'An account is only needed for online backup.',
    email: {
        title: 'Sign in with your email',
        message:
            'We’ll send you a six-digit code. There’s no password, and your first sign-in creates your account.',
        restoreMessage: 'Use the address you backed up with. We’ll send you a six-digit code.',
        label: 'Email address',
        placeholder: 'name@example.com',
        invalid: 'Enter a valid email address',
        send: 'Send code',
    },
    code: {
        title: 'Check your email',
        message: 'Enter the six-digit code we sent to',
        label: 'Six-digit code',
        expiresIn: 'Expires in {{duration}}',
        expired: 'This code has expired',
        resend: 'Send a new code',
        resending: 'Sending…',
        resent: 'We sent a new code. Earlier codes no longer work.',
    },
    signOut: {
        action: 'Sign out',
        title: 'Sign out?',
        message:
            'Your journal stays on this phone and your backup stays in your account. Automatic backup stops.',
    },
    deletion: {
        action: 'Delete cloud backup and account',
        title: 'Delete your backup and account?',
        message:
            'The account {{email}}, all its backups and any Premium granted to it will be deleted for good. Every phone is signed out.',
        kept: 'The journal on this phone is kept.',
        failed: 'We couldn’t confirm the deletion. Check your connection and try again.',
        signInFirst: 'Nothing was deleted. Sign in again first.',
        done: 'Backup and account deleted',
    },
};
