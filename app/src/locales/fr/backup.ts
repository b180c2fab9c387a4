import type { backup as source } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof source> = {
    title: 'Sauvegarde en ligne',
    backUpNow: 'Sauvegarder',
    restore: 'Restaurer',
    done: 'Sauvegarde terminée',
    failed: 'La sauvegarde n’a pas abouti',
    offline: 'Vous êtes hors ligne. Une connexion est nécessaire pour sauvegarder ou restaurer.',
    time: {
        today: 'Aujourd’hui à {{time}}',
        yesterday: 'Hier à {{time}}',
        earlier: '{{date}} à {{time}}',
    },
    signedOut: {
        title: 'Protégez votre journal',
        message:
            'Sauvegardez vos spots, visites, photos et vidéos, et retrouvez-les sur un nouveau téléphone. Rien n’est envoyé sans votre accord.',
    },
    sessionExpired: 'Reconnectez-vous',
    status: {
        none: 'Pas encore sauvegardé',
        onlyHere: 'Seulement sur ce téléphone',
        current: 'Sauvegardé',
        changed: 'Modifié depuis la sauvegarde',
        running: 'Sauvegarde…',
        keepOpen: 'Gardez Fernmark ouvert',
    },
    progress: {
        preparing: 'Préparation…',
        files: 'Photos et vidéos\u00a0: {{completedFileCount, number}} sur {{fileCount, number}}',
        finishing: 'Finalisation…',
        retrying: 'Problème de connexion. Nouvel essai dans {{duration}}',
    },
    automatic: {
        paused: 'En pause jusqu’au renouvellement de Premium',
        blocked: 'La sauvegarde automatique est bloquée',
        title: 'Sauvegarde automatique',
        subtitle: 'En Wi-Fi, une fois par jour au plus',
    },
    conflict: {
        notice: 'Votre compte contient une sauvegarde différente de ce téléphone.',
        review: 'Comparer',
        title: 'Quel journal garder\u00a0?',
        phoneDate: 'Dernière modification sur ce téléphone',
        phoneUnchanged: 'Ce téléphone, inchangé depuis',
        cloudDate: 'Dernière sauvegarde',
        restore: 'Restaurer la sauvegarde',
        replace: 'Remplacer la sauvegarde',
    },
    retention: 'Vos cinq dernières sauvegardes sont conservées.',
    cloud: {
        action: 'Restaurer une sauvegarde en ligne',
        title: 'Sauvegardes',
        message:
            'Choisissez la sauvegarde à restaurer. Rien ne change sur ce téléphone avant la fin du téléchargement et votre confirmation.',
        latest: 'La plus récente',
        usage: '{{used}} utilisés sur {{quota}}.',
        download: 'Télécharger et restaurer',
        loading: 'Recherche des sauvegardes…',
        loadFailed: 'Impossible de charger vos sauvegardes',
        emptyTitle: 'Aucune sauvegarde dans ce compte',
        emptyMessage:
            'Rien n’a été sauvegardé pour {{email}}. Lancez d’abord une sauvegarde sur votre ancien téléphone, ou essayez une autre adresse.',
        checkAgain: 'Vérifier à nouveau',
        otherAddress: 'Utiliser une autre adresse',
        lockedTitle: 'La sauvegarde en ligne fait partie de Premium',
        archiveHint:
            'Pour transférer votre journal sans Premium, exportez une archive complète sur l’ancien téléphone et restaurez-la sur celui-ci.',
    },
    errors: {
        unreachable: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
        serverUnavailable: 'Le serveur rencontre un problème. Réessayez plus tard.',
        rateLimited: 'Trop de tentatives. Réessayez dans {{minuteCount, number}} min.',
        corruptTransfer:
            'Des données sont arrivées endommagées. Réessayez avec une connexion plus stable.',
        invalidCode: 'Code incorrect ou expiré',
        invalidRequest: 'Le serveur a refusé la demande. Mettez Fernmark à jour et réessayez.',
        mailUnavailable:
            'L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse ou réessayez dans quelques minutes.',
        signInRequired:
            'Votre session a pris fin et les sauvegardes sont interrompues. Le journal de ce téléphone est intact.',
        premiumRequired:
            'Ce compte n’a pas de Premium actif. Ses éventuelles sauvegardes sont conservées.',
        notFound: 'Cette sauvegarde n’est plus sur le serveur. Choisissez-en une autre.',
        concurrentChange: 'Votre journal a changé plusieurs fois pendant la sauvegarde. Réessayez.',
        quotaExceeded:
            'Votre espace de sauvegarde est plein. Retirez des vidéos ou photos ajoutées récemment et réessayez.',
        snapshotTooLarge:
            'Votre journal est trop volumineux pour la sauvegarde en ligne. Exportez plutôt une archive.',
        mediaTooLarge:
            'Une vidéo de «\u00a0{{spotName}}\u00a0» est trop volumineuse. Retirez-la et réessayez.',
        damagedMedia:
            'Une photo ou vidéo de «\u00a0{{spotName}}\u00a0» est endommagée sur ce téléphone. Retirez-la et réessayez.',
        diskFull:
            'Ce téléphone a besoin d’au moins {{size}} d’espace libre. Libérez de l’espace et réessayez.',
    },
};
