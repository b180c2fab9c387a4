import type { media as source } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof source> = {
    label: 'Fotos und Videos',
    add: 'Neu: Fotos oder Videos hinzufügen',
    addShort: 'Neu',
    videoLimit: 'Videos bis {{minutes, number}} Min.',
    freeSlots: 'Noch Platz für {{freeSlotCount, number}}',
    full: 'Dieser Spot enthält samt Besuchen {{limit, number}} Fotos und Videos. Entferne eines, um Platz zu schaffen.',
    itemLabel: {
        photo: 'Foto {{position, number}} von {{total, number}}',
        video: 'Video {{position, number}} von {{total, number}}',
    },
    removeItem: 'Entfernen: {{item}}',
    picking: 'Auswahl wird geladen\u00a0…',
    copying: '{{position, number}} von {{total, number}} wird kopiert\u00a0…',
    stopCopying: 'Stoppen',
    pickFailed:
        'Deine Auswahl konnte nicht geladen werden. Was nur in der Cloud liegt, braucht eine Verbindung.',
    rejectedCount_one: '{{count, number}} Datei wurde nicht hinzugefügt',
    rejectedCount_other: '{{count, number}} Dateien wurden nicht hinzugefügt',
    rejections: {
        videoTooLong: 'Länger als {{minutes, number}} Minuten: {{names}}',
        limitReached: 'Über der Grenze von {{limit, number}} pro Spot: {{names}}',
        copyFailed:
            'Kopieren fehlgeschlagen (Speicher voll, nicht lesbar oder nur in der Cloud): {{names}}',
    },
    previous: 'Vorheriges',
    next: 'Nächstes',
    setCover: 'Als Titelbild',
    isCover: 'Titelbild',
    unreadable: 'Dieses Foto lässt sich nicht öffnen.',
    removeTitle: {
        photo: 'Dieses Foto entfernen?',
        video: 'Dieses Video entfernen?',
    },
    removeMessage:
        'Die Kopie in deinem Tagebuch wird gelöscht. Deine Mediathek bleibt unverändert.',
    removeFailed: 'Entfernen fehlgeschlagen. Bitte versuche es erneut.',
};
