import type { onboarding as source } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof source> = {
    journal: {
        title: 'Gardez les lieux qui valent le détour',
        message:
            'Enregistrez un spot d’un geste, puis ajoutez photos, étoiles et une note à chaque visite. Tout reste sur votre téléphone.',
        sampleSpotName: 'Île aux Trois Pins',
    },
    discovery: {
        title: 'Vos photos savent déjà où aller',
        message:
            'Fernmark lit où vos photos ont été prises et vous propose des spots oubliés. Aucune photo n’est envoyée.',
        sampleResult: '7 spots oubliés retrouvés',
    },
    world: {
        title: 'Sortez, votre monde grandit',
        message:
            'Chaque spot prend place dans un petit monde en 3D qui suit les vraies saisons et l’heure du jour.',
    },
    getStarted: 'Commencer',
    setup: {
        title: 'Avant de partir',
        message: 'Vous pourrez tout modifier plus tard.',
    },
    permissions: {
        title: 'Autorisations',
        optional: 'Les deux sont facultatives. Fernmark fonctionne sans elles.',
        allow: 'Configurer',
        granted: 'Autorisé',
        limited: 'Sélection',
        approximate: 'Approximative',
        photoLibrary: {
            title: 'Photos',
            message:
                'Retrouve des spots oubliés dans votre photothèque. L’analyse reste sur ce téléphone.',
            allow: 'Configurer l’accès aux photos',
        },
        location: {
            title: 'Position',
            message: 'Place un spot là où vous êtes. Utilisée seulement quand l’app est ouverte.',
            allow: 'Configurer l’accès à la position',
        },
    },
    restoreHeading: 'Vous avez déjà un journal\u00a0?',
};
