import type { spotEdit as source } from '../en/spotEdit';
import type { Translation } from '../translation';

export const spotEdit: Translation<typeof source> = {
    newTitle: 'Nouveau spot',
    editTitle: 'Modifier le spot',
    name: 'Nom',
    namePlaceholder: 'Nommez ce spot',
    activity: 'Activité',
    coordinates: 'Coordonnées',
    coordinatesPlaceholder: 'Saisir ou coller',
    adjust: 'Ajuster',
    adjustLabel: 'Ajuster sur la carte',
    map: 'Carte',
    mapLabel: 'Choisir sur la carte',
    note: 'Note',
    notePlaceholder: 'Comment y aller, quand, avec quoi',
    save: 'Enregistrer le spot',
    saved: 'Spot enregistré',
    accuracyWarning: {
        title: 'Précis à {{distance}} seulement',
        message: 'Vous pouvez enregistrer ou ajuster le repère.',
    },
    origins: {
        device: 'Votre position',
        staleFix: 'Votre dernière position connue',
        mapCentre: 'Centre de la carte, pas votre position',
        map: 'Placé sur la carte',
        photos: 'D’après vos photos',
    },
    readAs: 'Lu comme {{coordinates}}',
    picker: {
        title: 'Choisir une activité',
        family: 'Famille',
        activities: 'Activités\u00a0: {{family}}',
    },
    errors: {
        nameRequired: 'Saisissez un nom pour enregistrer ce spot',
        nameTooLong: 'Raccourcissez le nom à {{maxNameLength, number}} caractères',
        noteTooLong: 'Raccourcissez la note à {{maxNoteLength, number}} caractères',
        activityRequired: 'Chaque spot doit avoir une activité',
        empty: 'Saisissez des coordonnées ou placez le spot sur la carte',
        unrecognised: 'Saisissez une latitude et une longitude, par exemple 46.5, 8.25',
        incomplete: 'Il manque une valeur. Saisissez les deux, par exemple 46.5, 8.25',
        ambiguousCommas:
            'Les virgules se lisent de deux façons. Séparez latitude et longitude par un espace',
        ambiguousHemisphere:
            'O peut désigner l’ouest ou, en allemand, l’est. Utilisez W (ouest) ou E (est)',
        conflictingHemispheres:
            'Les directions se contredisent. Utilisez N ou S, puis E ou W, sans signe moins',
        latitudeRange: 'La latitude doit être comprise entre −90 et 90',
        longitudeRange: 'La longitude doit être comprise entre −180 et 180',
        minutesRange: 'Les minutes et les secondes doivent être inférieures à 60',
        projectedGrid:
            'Ce sont sans doute des coordonnées suisses ou UTM. Saisissez des degrés (WGS 84)',
        linkWithoutPosition:
            'Aucune coordonnée trouvée dans ce lien. Ouvrez-le et copiez-les depuis la carte',
        visitInFuture: 'Une visite ne peut pas être dans le futur',
        spotLimitReached:
            'Un journal gratuit contient {{freeSpotLimit, number}} spots. Il faut Premium pour enregistrer celui-ci.',
        mediaLimitReached:
            'Un spot contient jusqu’à {{maxMediaCount, number}} photos et vidéos. Retirez-en pour enregistrer.',
        saveFailed:
            'Enregistrement impossible. Rien n’est perdu\u00a0: vérifiez l’espace libre du téléphone et réessayez.',
    },
    discard: {
        title: 'Abandonner les modifications\u00a0?',
        message: 'Ce que vous avez saisi n’a pas été enregistré.',
    },
    draft: {
        restored: 'Vos modifications non enregistrées ont été restaurées.',
        title: 'Un spot n’a pas été enregistré',
        message: 'Terminez-le d’abord, ou abandonnez-le pour créer le nouveau.',
        namedMessage:
            'Terminez d’abord «\u00a0{{name}}\u00a0», ou abandonnez-le pour créer le nouveau.',
        resume: 'Terminer ce spot',
        replace: 'Abandonner et recommencer',
    },
    here: {
        locating: {
            title: 'Recherche de votre position…',
            message: 'C’est plus rapide à ciel ouvert.',
        },
        denied: {
            title: 'L’accès à la position est désactivé',
            message:
                'Autorisez-le dans les réglages du téléphone pour enregistrer l’endroit où vous êtes, ou placez ce spot vous-même.',
        },
        servicesOff: {
            title: 'La localisation est désactivée',
            message:
                'Activez-la dans les réglages du téléphone et réessayez, ou placez ce spot vous-même.',
        },
        timeout: {
            title: 'Position introuvable',
            message:
                'Parois, arbres et toits peuvent bloquer le signal. Réessayez à découvert, ou placez ce spot vous-même.',
        },
        useMapCentre: 'Au centre de la carte',
        setManually: 'Le placer moi-même',
    },
};
