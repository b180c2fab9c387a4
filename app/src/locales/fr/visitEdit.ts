import type { visitEdit as source } from '../en/visitEdit';
import type { Translation } from '../translation';

export const visitEdit: Translation<typeof source> = {
    newTitle: 'Noter une visite',
    editTitle: 'Modifier la visite',
    number_ordinal_one: 'Votre {{count, number}}re visite',
    number_ordinal_two: 'Votre {{count, number}}e visite',
    number_ordinal_few: 'Votre {{count, number}}e visite',
    number_ordinal_other: 'Votre {{count, number}}e visite',
    date: 'Date',
    dateAndTime: 'Date et heure',
    today: 'Aujourd’hui, {{date}}',
    notePlaceholder: 'Que voulez-vous retenir\u00a0?',
    save: 'Enregistrer la visite',
    saved: 'Visite enregistrée',
    openFailed: 'Impossible d’ouvrir la visite. Veuillez réessayer.',
    draftReminder: 'Une visite n’a pas été enregistrée',
    effects: {
        startsStreak: 'Lance une nouvelle série',
        extendsStreak: 'Porte votre série à {{weekCount, number}} semaines',
        addsDay: 'Un jour de plus dehors',
        repeatsDay: 'Une étape de plus le même jour',
    },
    visitXp: 'Visite {{visitXp, number}} XP',
    visitAndPhotoXp: 'Visite {{visitXp, number}} XP, photos {{photoXp, number}} XP',
    delete: 'Supprimer la visite',
    deleteTitle: 'Supprimer cette visite\u00a0?',
    deleteMessage:
        'Sa note, ses photos et ses vidéos quittent votre journal. Vous gardez vos XP et les photos de votre photothèque.',
    deleted: 'Visite supprimée',
};
