import type { account as source } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof source> = {
    signIn: 'Se connecter',
    onlyForBackup: 'Un compte n’est nécessaire que pour la sauvegarde en ligne.',
    email: {
        title: 'Connexion par e-mail',
        message:
            'Nous vous envoyons un code à six chiffres. Pas de mot de passe\u00a0: votre première connexion crée votre compte.',
        restoreMessage:
            'Utilisez l’adresse de votre sauvegarde. Nous vous envoyons un code à six chiffres.',
        label: 'Adresse e-mail',
        placeholder: 'nom@example.com',
        invalid: 'Saisissez une adresse e-mail valide',
        send: 'Envoyer le code',
    },
    code: {
        title: 'Consultez vos e-mails',
        message: 'Saisissez le code à six chiffres envoyé à',
        label: 'Code à six chiffres',
        expiresIn: 'Expire dans {{duration}}',
        expired: 'Ce code a expiré',
        resend: 'Renvoyer un code',
        resending: 'Envoi…',
        resent: 'Un nouveau code a été envoyé. Les précédents ne sont plus valables.',
    },
    signOut: {
        action: 'Se déconnecter',
        title: 'Se déconnecter\u00a0?',
        message:
            'Votre journal reste sur ce téléphone et votre sauvegarde dans votre compte. La sauvegarde automatique s’arrête.',
    },
    deletion: {
        action: 'Supprimer la sauvegarde et le compte',
        title: 'Supprimer la sauvegarde et le compte\u00a0?',
        message:
            'Le compte {{email}}, toutes ses sauvegardes et l’éventuel accès Premium qui lui a été accordé seront supprimés définitivement. Tous les téléphones seront déconnectés.',
        kept: 'Le journal de ce téléphone est conservé.',
        failed: 'La suppression n’a pas pu être confirmée. Vérifiez votre connexion et réessayez.',
        signInFirst: 'Rien n’a été supprimé. Reconnectez-vous d’abord.',
        done: 'Sauvegarde et compte supprimés',
    },
};
