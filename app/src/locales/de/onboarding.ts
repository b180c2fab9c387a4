import type { onboarding as source } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof source> = {
    journal: {
        title: 'Merk dir Orte zum Wiederkommen',
        message:
            'Speichere einen Spot per Fingertipp und ergänze Fotos, Sterne und Notizen zu jedem Besuch. Alles bleibt auf deinem Handy.',
        sampleSpotName: 'Dreitanneninsel',
    },
    discovery: {
        title: 'Deine Fotos kennen schon den Weg',
        message:
            'Fernmark liest, wo deine Bilder entstanden sind, und schlägt vergessene Spots vor. Kein Foto wird hochgeladen.',
        sampleResult: '7 vergessene Spots gefunden',
    },
    world: {
        title: 'Geh raus, und deine Welt wächst',
        message:
            'Jeder Spot bekommt seinen Platz in einer kleinen 3D-Welt, die den echten Jahres- und Tageszeiten folgt.',
    },
    getStarted: 'Los geht’s',
    setup: {
        title: 'Bevor du losziehst',
        message: 'Du kannst alles später ändern.',
    },
    permissions: {
        title: 'Berechtigungen',
        optional: 'Beide sind freiwillig. Fernmark funktioniert auch ohne sie.',
        allow: 'Einrichten',
        granted: 'Erlaubt',
        limited: 'Auswahl',
        approximate: 'Ungefähr',
        photoLibrary: {
            title: 'Fotos',
            message:
                'Findet vergessene Spots in deiner Mediathek. Die Suche läuft nur auf diesem Handy.',
            allow: 'Fotozugriff einrichten',
        },
        location: {
            title: 'Standort',
            message:
                'Setzt einen Spot dorthin, wo du stehst. Wird nur bei geöffneter App verwendet.',
            allow: 'Standortzugriff einrichten',
        },
    },
    restoreHeading: 'Schon ein Tagebuch?',
};
