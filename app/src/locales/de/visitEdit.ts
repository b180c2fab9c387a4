import type { visitEdit as source } from '../en/visitEdit';
import type { Translation } from '../translation';

export const visitEdit: Translation<typeof source> = {
    newTitle: 'Neuer Besuch',
    editTitle: 'Besuch bearbeiten',
    number_ordinal_one: 'Dein {{count, number}}. Besuch',
    number_ordinal_two: 'Dein {{count, number}}. Besuch',
    number_ordinal_few: 'Dein {{count, number}}. Besuch',
    number_ordinal_other: 'Dein {{count, number}}. Besuch',
    date: 'Datum',
    dateAndTime: 'Datum und Uhrzeit',
    today: 'Heute, {{date}}',
    notePlaceholder: 'Woran möchtest du dich erinnern?',
    save: 'Besuch speichern',
    saved: 'Besuch gespeichert',
    openFailed: 'Der Besuch lässt sich nicht öffnen. Bitte versuche es erneut.',
    draftReminder: 'Ein Besuch ist noch nicht gespeichert',
    effects: {
        startsStreak: 'Startet eine neue Serie',
        extendsStreak: 'Verlängert deine Serie auf {{weekCount, number}} Wochen',
        addsDay: 'Ein Tag mehr draußen',
        repeatsDay: 'Noch ein Halt am selben Tag',
    },
    visitXp: 'Besuch {{visitXp, number}} XP',
    visitAndPhotoXp: 'Besuch {{visitXp, number}} XP, Fotos {{photoXp, number}} XP',
    delete: 'Besuch löschen',
    deleteTitle: 'Diesen Besuch löschen?',
    deleteMessage:
        'Notiz, Fotos und Videos verschwinden aus deinem Tagebuch. Deine XP und die Fotos in deiner Mediathek bleiben.',
    deleted: 'Besuch gelöscht',
};
