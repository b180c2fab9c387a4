import type { settings as source } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof source> = {
    title: 'Réglages',
    general: 'Général',
    yourData: 'Vos données',
    language: 'Langue',
    deviceLanguage: 'Langue système',
    languages: {
        en: 'Anglais',
        fr: 'Français',
        de: 'Allemand',
        it: 'Italien',
    },
    premiumActive: 'Actif',
    tagline: 'Sans publicité. Privé par défaut.',
    deleteAll: {
        action: 'Supprimer toutes les données',
        title: 'Supprimer toutes les données\u00a0?',
        message:
            'Tous les spots, visites, photos, vidéos, trophées et réglages de Fernmark seront supprimés de ce téléphone. Cette action est définitive.',
        kept: 'Votre photothèque et votre éventuelle sauvegarde en ligne sont conservées.',
        confirm: 'Tout supprimer',
        failed: 'Certaines données n’ont pas pu être supprimées. Veuillez réessayer.',
    },
    privacy: {
        title: 'Confidentialité',
        summary: {
            title: 'Votre journal reste sur ce téléphone',
            message:
                'Spots, notes, photos et vidéos sont stockés ici, et l’analyse des photos s’y fait aussi. Ni publicité, ni pistage, ni compte obligatoire.',
        },
        outboundHeading: 'Ce qui quitte votre téléphone',
        maps: {
            title: 'Affichage des cartes',
            message:
                'Quand une carte est affichée, son fournisseur reçoit votre adresse IP et voit la zone consultée. Il en va de même pour Plans d’Apple sur iPhone ou Google Maps sur Android. La petite carte d’un spot montre la zone qui l’entoure.',
        },
        crashReports: {
            title: 'Rapports de plantage',
            message:
                'En cas d’erreur, un rapport technique peut être envoyé à Sentry pour corriger le problème. Il ne contient ni coordonnées, ni noms, ni notes, ni photos.',
        },
        email: {
            title: 'Votre adresse e-mail',
            message:
                'Seulement si vous vous connectez. Le serveur de sauvegarde la conserve pour envoyer votre code et reconnaître votre compte.',
        },
        backup: {
            title: 'Sauvegarde en ligne',
            message:
                'Seulement si vous lancez une sauvegarde ou activez la sauvegarde automatique. Tout votre journal, avec ses coordonnées, photos et vidéos, est alors chiffré pendant l’envoi au serveur. L’exploitant du serveur peut l’y lire.',
        },
        deviceBackup: {
            title: 'La sauvegarde du téléphone',
            message:
                'Sur iPhone, la sauvegarde du téléphone sur iCloud ou sur ordinateur inclut votre journal. Sur Android, Fernmark est exclu de la sauvegarde automatique des apps.',
        },
        controlHeading: 'Ce que vous décidez',
        sharing: {
            title: 'Partage et export',
            message:
                'Une image partagée n’indique la position que si vous l’incluez. Les fichiers exportés contiennent les coordonnées exactes, et ouvrir un spot dans une autre app de cartes lui transmet sa position.',
        },
        deletion: {
            title: 'Suppression',
            message:
                'Dans les réglages, vous pouvez supprimer toutes les données de ce téléphone et, séparément, votre sauvegarde en ligne et votre compte. Les originaux de votre photothèque ne sont jamais modifiés.',
        },
    },
};
