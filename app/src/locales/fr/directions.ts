import type { directions as source } from '../en/directions';
import type { Translation } from '../translation';

export const directions: Translation<typeof source> = {
    showOnMap: 'Voir sur la carte',
    accurateTo: 'Précis à {{distance}}',
    copy: 'Copier',
    copied: 'Coordonnées copiées',
    copyFailed: 'Impossible de copier les coordonnées.',
    mapsApp: {
        action: 'App de cartes',
        title: 'Ouvrir dans votre app de cartes ?',
        message:
            'La position du spot sera transmise à cette app, qui pourra l’envoyer à son éditeur. Le nom et vos notes restent dans Fernmark.',
        confirm: 'Ouvrir',
        missing: 'Aucune app de cartes trouvée. Vous pouvez copier les coordonnées.',
    },
    sun: {
        title: 'Lumière du jour',
        timeZone: 'À votre heure locale',
        sunrise: 'Lever du soleil',
        sunset: 'Coucher du soleil',
        goldenHour: 'Heure dorée',
        polarDay: 'Soleil de minuit : le soleil ne se couche pas aujourd’hui.',
        polarNight: 'Nuit polaire : le soleil ne se lève pas aujourd’hui.',
    },
    compass: {
        title: 'Boussole',
        locating: 'Recherche de votre position…',
        straightLine: 'à vol d’oiseau',
        arrived: 'Vous y êtes',
        bearing: 'Cap',
        accuracy: 'Précision GPS',
        clockDirection: 'Le spot est à {{hour}} h',
        hint: 'Fonctionne hors ligne. Tenez le téléphone à plat et attention au terrain : la flèche ignore les sentiers.',
        noHeading:
            'Pas de signal de boussole. Orientez le haut du téléphone vers le nord pour lire la flèche.',
        stalePosition: 'Depuis votre dernière position connue. En attente du GPS…',
        weakSignal: 'Votre position est trop imprécise pour vous fier à la flèche si près du spot.',
        spotMissing: 'Ce spot n’existe plus',
        points: {
            n: 'N',
            ne: 'NE',
            e: 'E',
            se: 'SE',
            s: 'S',
            sw: 'SO',
            w: 'O',
            nw: 'NO',
        },
    },
    locationFailures: {
        denied: 'La boussole a besoin de votre position pour vous guider et ne l’envoie nulle part.',
        servicesOff: 'Activez la localisation dans les réglages du téléphone, puis réessayez.',
        timeout: 'Placez-vous sous un ciel dégagé, puis réessayez.',
    },
};
