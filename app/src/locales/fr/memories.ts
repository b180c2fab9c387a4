import type { memories as source } from '../en/memories';
import type { Translation } from '../translation';

export const memories: Translation<typeof source> = {
    title: 'Souvenirs',
    today: 'Aujourd’hui',
    earlierThisMonth: 'Plus tôt ce mois-ci',
    new: 'Nouveau',
    quotation: '«\u00a0{{text}}\u00a0»',
    anniversary: {
        today_one: 'Ce jour-là, il y a un an',
        today_other: 'Ce jour-là, il y a {{count}} ans',
        earlier_one: '{{date}}, il y a un an',
        earlier_other: '{{date}}, il y a {{count}} ans',
        message: 'Vous y étiez le {{date}}.',
    },
    seasonal: {
        label: 'C’est la saison',
        message: 'La saison reprend en {{month}}. Cap sur {{spotName}}.',
    },
    neglected: {
        label: 'Un favori vous attend',
        message: 'Votre dernière visite remonte au {{date}}.',
        neverVisited: 'Enregistré il y a plus d’un an, sans visite depuis.',
    },
    empty: {
        title: 'Les souvenirs prennent leur temps',
        withDate:
            'Le premier arrive le {{date}}. Vos anciennes photos peuvent le faire venir plus tôt.',
        withoutDate:
            'Le premier arrive un an après votre première visite. Vos anciennes photos peuvent le faire venir plus tôt.',
    },
    next: 'Prochain souvenir le {{date}}.',
    premium: {
        title: 'D’autres raisons d’y retourner',
        message:
            'Premium vous prévient quand la saison d’une activité reprend ou qu’un favori vous attend.',
    },
    notifications: {
        title: 'Notifications de souvenirs',
        subtitle: 'À 9\u00a0h, quand un souvenir vous attend',
        denied: 'Les notifications de Fernmark sont désactivées sur ce téléphone.',
        anniversary: {
            title: 'Ce jour-là',
            body: 'Vous étiez dehors à cette date. Découvrez où.',
        },
        seasonal: {
            title: 'C’est la saison',
            body: 'C’est le bon moment pour l’un de vos spots.',
        },
        neglected: {
            title: 'Un favori vous attend',
            body: 'Déjà un an. Et si vous y retourniez\u00a0?',
        },
    },
};
