import type { account as source } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof source> = {
    signIn: 'Anmelden',
    onlyForBackup: 'Ein Konto brauchst du nur für das Online-Backup.',
    email: {
        title: 'Mit E-Mail anmelden',
        message:
            'Wir senden dir einen sechsstelligen Code. Ein Passwort gibt es nicht, und die erste Anmeldung erstellt dein Konto.',
        restoreMessage:
            'Verwende die Adresse, mit der du dein Backup erstellt hast. Wir senden dir einen sechsstelligen Code.',
        label: 'E-Mail-Adresse',
        placeholder: 'name@example.com',
        invalid: 'Gib eine gültige E-Mail-Adresse ein',
        send: 'Code senden',
    },
    code: {
        title: 'Sieh in dein Postfach',
        message: 'Gib den sechsstelligen Code ein. Er ging an',
        label: 'Sechsstelliger Code',
        expiresIn: 'Noch {{duration}} gültig',
        expired: 'Dieser Code ist abgelaufen',
        resend: 'Neuen Code senden',
        resending: 'Wird gesendet\u00a0…',
        resent: 'Wir haben einen neuen Code gesendet. Frühere gelten nicht mehr.',
    },
    signOut: {
        action: 'Abmelden',
        title: 'Abmelden?',
        message:
            'Dein Tagebuch bleibt auf diesem Handy und dein Backup in deinem Konto. Das automatische Backup endet.',
    },
    deletion: {
        action: 'Online-Backup und Konto löschen',
        title: 'Backup und Konto löschen?',
        message:
            'Das Konto {{email}}, alle seine Backups und ein dafür freigeschaltetes Premium werden endgültig gelöscht. Alle Handys werden abgemeldet.',
        kept: 'Das Tagebuch auf diesem Handy bleibt erhalten.',
        failed: 'Das Löschen wurde nicht bestätigt. Prüfe deine Verbindung und versuche es erneut.',
        signInFirst: 'Nichts wurde gelöscht. Melde dich zuerst erneut an.',
        done: 'Backup und Konto gelöscht',
    },
};
