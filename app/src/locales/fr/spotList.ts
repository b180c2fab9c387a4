import type { spotList as source } from '../en/spotList';
import type { Translation } from '../translation';

export const spotList: Translation<typeof source> = {
    searchPlaceholder: 'Rechercher par nom',
    favourites: 'Favoris',
    filterByActivity: 'Filtrer par activité',
    sortBy: 'Trier par',
    sortedBy: 'Trier par\u00a0: {{order}}',
    sortOrders: {
        newest: 'Date d’ajout',
        lastVisit: 'Dernière visite',
        rating: 'Évaluation',
        nearest: 'Proximité',
        name: 'Nom',
    },
    position: {
        locating: 'Recherche de votre position…',
        denied: 'Autorisez l’accès à la position pour voir d’abord les spots les plus proches.',
        servicesOff: 'Activez la localisation pour voir d’abord les spots les plus proches.',
        unavailable:
            'Votre position est introuvable\u00a0: les spots les plus récents s’affichent d’abord.',
        stale: 'Les distances partent de votre dernière position connue.',
    },
    add: {
        title: 'Ajouter un spot',
        hereHint: 'Enregistrez le lieu où vous êtes',
        coordinates: 'Saisir des coordonnées',
        coordinatesHint: 'Tapez ou collez une position',
        scanHint: 'Retrouvez les lieux photographiés',
        import: 'Importer un fichier',
        importHint: 'Reprenez les lieux d’une autre app',
    },
    empty: {
        title: 'Pas encore de spot',
        message:
            'Commencez par les lieux cachés dans vos photos, ou enregistrez celui où vous êtes.',
        privacyNote: 'L’analyse n’envoie aucune photo',
    },
    noResults: {
        title: 'Aucun spot trouvé',
        message: 'Vérifiez l’orthographe ou retirez un filtre.',
        showAll: 'Voir tous les spots',
    },
    deletion: {
        title: 'Supprimer {{name}}\u00a0?',
        message: 'Cette action est définitive. Les photos de votre photothèque sont conservées.',
        messageWithVisits_one:
            'Sa visite sera aussi supprimée. Les photos de votre photothèque sont conservées.',
        messageWithVisits_other:
            'Ses {{count, number}} visites seront aussi supprimées. Les photos de votre photothèque sont conservées.',
        done: 'Spot supprimé',
    },
};
