import type { spotDetail as source } from '../en/spotDetail';
import type { Translation } from '../translation';

export const spotDetail: Translation<typeof source> = {
    visits: 'Visites',
    visitStat_one: 'Visite',
    visitStat_other: 'Visites',
    lastVisit: 'Dernière',
    firstVisit: 'Première',
    noVisitsMessage: 'Notez chacun de vos passages. Chaque jour dehors fait grandir votre monde.',
    showEarlier_one: 'Afficher {{count, number}} visite précédente',
    showEarlier_other: 'Afficher {{count, number}} visites précédentes',
    delete: 'Supprimer le spot',
    deleteHint: 'Les photos de votre photothèque sont conservées',
    missing: {
        title: 'Ce spot n’existe plus',
        message: 'Il ne figure plus dans votre journal.',
    },
};
