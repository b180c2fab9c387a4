import type { media as source } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof source> = {
    label: 'Foto e video',
    add: 'Aggiungi foto o video',
    addShort: 'Aggiungi',
    videoLimit: 'Video fino a {{minutes, number}} min',
    freeSlots: 'C’è ancora posto per {{freeSlotCount, number}}',
    full: 'Questo spot contiene {{limit, number}} foto e video, visite incluse. Rimuovine uno per aggiungerne altri.',
    itemLabel: {
        photo: 'Foto {{position, number}} di {{total, number}}',
        video: 'Video {{position, number}} di {{total, number}}',
    },
    removeItem: 'Rimuovi: {{item}}',
    picking: 'Caricamento della selezione…',
    copying: 'Copia di {{position, number}} su {{total, number}}…',
    stopCopying: 'Interrompi',
    pickFailed:
        'Impossibile caricare la selezione. Gli elementi salvati solo nel cloud richiedono una connessione.',
    rejectedCount_one: '{{count, number}} elemento non è stato aggiunto',
    rejectedCount_other: '{{count, number}} elementi non sono stati aggiunti',
    rejections: {
        videoTooLong: 'Oltre {{minutes, number}} minuti: {{names}}',
        limitReached: 'Oltre il limite di {{limit, number}} per spot: {{names}}',
        copyFailed:
            'Copia non riuscita (memoria piena, file illeggibile o solo nel cloud): {{names}}',
    },
    previous: 'Precedente',
    next: 'Successivo',
    setCover: 'Usa come copertina',
    isCover: 'Copertina',
    unreadable: 'Impossibile aprire questa foto.',
    removeTitle: {
        photo: 'Rimuovere questa foto?',
        video: 'Rimuovere questo video?',
    },
    removeMessage: 'La copia nel tuo diario viene eliminata. La tua libreria non cambia.',
    removeFailed: 'Rimozione non riuscita. Riprova.',
};
