import type { share as source } from '../en/share';
import type { Translation } from '../translation';

export const share: Translation<typeof source> = {
    shareCard: 'Condividi la cartolina',
    preview: 'Anteprima della cartolina',
    failed: 'Impossibile creare la cartolina. Riprova.',
    noPosition: 'Questa cartolina non mostra nomi né posizioni degli spot.',
    includeLocation: 'Includi la posizione',
    locationOff: 'No: niente coordinate, mappa o località sulla cartolina.',
    locationOn: 'Sì: chi vede la cartolina può trovare questo spot.',
    editTitle: 'Cambia il titolo',
    titleLabel: 'Titolo della cartolina',
    titleHelp: 'Un nome può svelare un luogo. Il tuo spot mantiene il suo.',
    picture: 'Immagine',
    photoOption: 'Foto {{photoNumber}}',
    illustrationOption: 'Illustrazione',
    worldHeading: 'Il mio mondo',
    outdoorDayCount_one: '{{count, number}} giorno all’aperto',
    outdoorDayCount_other: '{{count, number}} giorni all’aperto',
    year: {
        title: 'Il tuo anno',
        selector: 'Anno',
        heading: 'Il mio anno all’aperto',
        outdoorDayCount_one: 'giorno fuori',
        outdoorDayCount_other: 'giorni fuori',
        newSpotCount_one: 'nuovo spot',
        newSpotCount_other: 'nuovi spot',
        visitCount_one: 'visita',
        visitCount_other: 'visite',
        emptyTitle: 'Il tuo anno inizia con uno spot',
        emptyMessage: 'Salva spot e registra visite: qui prenderà forma il tuo anno all’aperto.',
    },
};
