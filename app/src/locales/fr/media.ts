import type { media as source } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof source> = {
    label: 'Photos et vidéos',
    add: 'Ajouter des photos ou des vidéos',
    addShort: 'Ajouter',
    videoLimit: 'Vidéos de {{minutes, number}} min max.',
    freeSlots: 'Encore {{freeSlotCount, number}} au maximum',
    full: 'Ce spot contient {{limit, number}} photos et vidéos, visites comprises. Retirez-en une pour en ajouter.',
    itemLabel: {
        photo: 'Photo {{position, number}} sur {{total, number}}',
        video: 'Vidéo {{position, number}} sur {{total, number}}',
    },
    removeItem: 'Retirer\u00a0: {{item}}',
    picking: 'Chargement de la sélection…',
    copying: 'Copie de {{position, number}} sur {{total, number}}…',
    stopCopying: 'Arrêter',
    pickFailed:
        'Impossible de charger votre sélection. Les éléments stockés dans le cloud nécessitent une connexion.',
    rejectedCount_one: '{{count, number}} élément n’a pas été ajouté',
    rejectedCount_other: '{{count, number}} éléments n’ont pas été ajoutés',
    rejections: {
        videoTooLong: 'Plus de {{minutes, number}} minutes\u00a0: {{names}}',
        limitReached: 'Au-delà de la limite de {{limit, number}} par spot\u00a0: {{names}}',
        copyFailed:
            'Copie impossible (stockage plein, fichier illisible ou dans le cloud)\u00a0: {{names}}',
    },
    previous: 'Précédent',
    next: 'Suivant',
    setCover: 'Mettre en couverture',
    isCover: 'Couverture',
    unreadable: 'Impossible d’ouvrir cette photo.',
    removeTitle: {
        photo: 'Retirer cette photo\u00a0?',
        video: 'Retirer cette vidéo\u00a0?',
    },
    removeMessage: 'La copie de votre journal sera supprimée. Votre photothèque reste intacte.',
    removeFailed: 'Suppression impossible. Veuillez réessayer.',
};
