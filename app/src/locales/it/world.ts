import type { world as source } from '../en/world';
import type { Translation } from '../translation';

export const world: Translation<typeof source> = {
    title: 'Il tuo mondo',
    tierNames: {
        '1': 'Primo segnavia',
        '2': 'Piccola isola',
        '3': 'Vetta solitaria',
        '4': 'Valle selvaggia',
        '5': 'Terre alte',
        '6': 'Foresta incantata',
    },
    daylight: {
        dawn: 'Alba',
        day: 'Giorno',
        golden: 'Ora d’oro',
        night: 'Notte',
    },
    seasons: {
        spring: 'Primavera',
        summer: 'Estate',
        autumn: 'Autunno',
        winter: 'Inverno',
    },
    resetView: 'Ripristina la vista',
    share: 'Condividi il tuo mondo',
    shareFailed: 'Non è stato possibile creare l’immagine del tuo mondo. Riprova.',
    tierPosition: 'Stadio {{tier}} di {{tierCount}}',
    daysOutdoors: 'Giorni all’aperto',
    nextTier_one:
        'Ancora {{count, number}} giorno all’aperto per raggiungere <name>{{name}}</name>',
    nextTier_other:
        'Ancora {{count, number}} giorni all’aperto per raggiungere <name>{{name}}</name>',
    nextTierLocked_one:
        'Ancora {{count, number}} giorno all’aperto e Premium per sbloccare <name>{{name}}</name>',
    nextTierLocked_other:
        'Ancora {{count, number}} giorni all’aperto e Premium per sbloccare <name>{{name}}</name>',
    earnedTierLocked: 'Hai raggiunto lo stadio <name>{{name}}</name>. Sbloccalo con Premium.',
    finalTier: 'Il tuo mondo è leggendario.',
    emptyTitle: 'Aggiungi il tuo primo spot',
    emptyMessage:
        'Ogni luogo che salvi prende posto sulla tua isola, e i giorni all’aperto la fanno crescere.',
    summary: '{{name}}, stadio {{tier}} di {{tierCount}}. {{spotCount}}. {{season}}. {{daylight}}.',
    spotList: 'Spot nel tuo mondo',
    renderFailed: 'Non è stato possibile avviare la vista 3D. I tuoi spot sono al sicuro.',
    loadFailed: 'Non è stato possibile caricare il tuo mondo. I tuoi spot sono al sicuro.',
};
