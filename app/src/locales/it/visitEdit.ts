import type { visitEdit as source } from '../en/visitEdit';
import type { Translation } from '../translation';

export const visitEdit: Translation<typeof source> = {
    newTitle: 'Registra visita',
    editTitle: 'Modifica visita',
    number_ordinal_one: 'La tua {{count, number}}ª visita',
    number_ordinal_two: 'La tua {{count, number}}ª visita',
    number_ordinal_few: 'La tua {{count, number}}ª visita',
    number_ordinal_other: 'La tua {{count, number}}ª visita',
    date: 'Data',
    dateAndTime: 'Data e ora',
    today: 'Oggi, {{date}}',
    notePlaceholder: 'Cosa vuoi ricordare?',
    save: 'Salva visita',
    saved: 'Visita salvata',
    openFailed: 'Impossibile aprire la visita. Riprova.',
    draftReminder: 'Hai una visita non salvata',
    effects: {
        startsStreak: 'Inizia una nuova serie',
        extendsStreak: 'Porta la tua serie a {{weekCount, number}} settimane',
        addsDay: 'Un giorno in più all’aperto',
        repeatsDay: 'Un’altra tappa nello stesso giorno',
    },
    visitXp: 'Visita {{visitXp, number}} XP',
    visitAndPhotoXp: 'Visita {{visitXp, number}} XP, foto {{photoXp, number}} XP',
    delete: 'Elimina visita',
    deleteTitle: 'Eliminare questa visita?',
    deleteMessage:
        'Nota, foto e video escono dal tuo diario. I tuoi XP e le foto nella tua libreria restano.',
    deleted: 'Visita eliminata',
};
