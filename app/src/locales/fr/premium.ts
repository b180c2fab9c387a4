import type { premium as source } from '../en/premium';
import type { Translation } from '../translation';

export const premium: Translation<typeof source> = {
    name: 'Fernmark Premium',
    headline: {
        spots: 'De la place pour chaque spot',
        maps: 'Toutes les cartes en main',
        world: 'Faites grandir votre monde',
        memories: 'Ne manquez aucune saison',
        challenges: 'Encore plus de raisons de sortir',
        trophies: 'Entrez dans la légende',
        backup: 'Votre journal à l’abri',
        active: 'Tout est à vous',
    },
    spotLimit:
        'Un journal gratuit contient {{limit}} spots, et le vôtre est plein. Tout son contenu reste à vous.',
    benefits: {
        free: 'Gratuit',
        spots: 'Spots',
        maps: 'Cartes',
        worldTiers: 'Paliers du monde',
        memories: 'Souvenirs, défis',
        trophies: 'Trophées légendaires',
        backup: 'Sauvegarde en ligne',
        unlimited: 'Illimités',
        all: 'Tout',
        allMaps: 'Toutes',
        allTiers: 'Les {{tierCount}}',
        basic: 'Base',
        included: 'inclus',
        notIncluded: 'non inclus',
        rowLabel: '{{name}}. Gratuit\u00a0: {{free}}. Premium\u00a0: {{premium}}.',
    },
    plans: {
        label: 'Formule',
        loading: 'Chargement des formules…',
        failedTitle: 'Impossible de charger les formules',
        failedMessage: 'Vérifiez votre connexion et réessayez.',
        month: 'Mensuel',
        year: 'Annuel',
        billedMonthly: 'Facturé chaque mois',
        pricePerMonth: '{{price}} par mois',
        saving: '−{{percent}}\u00a0%',
        subscribe: {
            month: 'S’abonner pour {{price}} par mois',
            year: 'S’abonner pour {{price}} par an',
        },
        waiting: 'En attente de la boutique…',
        renewal: 'Renouvellement automatique. Résiliable à tout moment.',
    },
    notOnSale: {
        title: 'Les formules ne sont pas encore en vente',
        signedOut:
            'Si votre compte a déjà Premium, connectez-vous pour l’activer sur ce téléphone.',
        signedIn: 'Si Premium a été ajouté à {{email}}, restaurez-le ci-dessous.',
        signIn: 'Se connecter',
    },
    active: {
        title: 'Premium est actif',
        until: 'Jusqu’au {{date}}',
        noExpiry: 'Sans date de fin',
        thanks: 'Grâce à vous, Fernmark reste sans publicité.',
    },
    restore: 'Restaurer les achats',
    privacy: 'Confidentialité',
    outcome: {
        pending: {
            title: 'Votre achat attend une validation',
            message: 'Premium démarre dès que la boutique le confirme.',
        },
        purchaseFailed: {
            title: 'L’achat n’a pas abouti',
            message: 'Rien n’a changé. Veuillez réessayer.',
        },
        nothingToRestore: {
            title: 'Rien à restaurer',
            message: 'Aucun abonnement Premium actif n’a été trouvé.',
        },
        restoreFailed: {
            title: 'Impossible de restaurer les achats',
            message: 'Rien n’a changé. Vérifiez votre connexion et réessayez.',
        },
    },
};
