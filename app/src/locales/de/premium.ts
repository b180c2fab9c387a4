import type { premium as source } from '../en/premium';
import type { Translation } from '../translation';

export const premium: Translation<typeof source> = {
    name: 'Fernmark Premium',
    headline: {
        spots: 'Platz für jeden Spot',
        maps: 'Jede Karte griffbereit',
        world: 'Lass deine Welt wachsen',
        memories: 'Verpasse keine Saison',
        challenges: 'Mehr Gründe, rauszugehen',
        trophies: 'Werde zur Legende',
        backup: 'Dein Tagebuch in Sicherheit',
        active: 'Alles gehört dir',
    },
    spotLimit:
        'Ein Gratis-Tagebuch fasst {{limit}} Spots, und deins ist voll. Alles darin bleibt dir erhalten.',
    benefits: {
        free: 'Gratis',
        spots: 'Spots',
        maps: 'Karten',
        worldTiers: 'Weltstufen',
        memories: 'Erinnerungen, Challenges',
        trophies: 'Legendäre Trophäen',
        backup: 'Online-Backup',
        unlimited: 'Beliebig',
        all: 'Alle',
        allMaps: 'Alle',
        allTiers: 'Alle {{tierCount}}',
        basic: 'Basis',
        included: 'enthalten',
        notIncluded: 'nicht enthalten',
        rowLabel: '{{name}}. Gratis: {{free}}. Premium: {{premium}}.',
    },
    plans: {
        label: 'Abo',
        loading: 'Abos werden geladen\u00a0…',
        failedTitle: 'Die Abos konnten nicht geladen werden',
        failedMessage: 'Prüfe deine Verbindung und versuche es erneut.',
        month: 'Monatlich',
        year: 'Jährlich',
        billedMonthly: 'Monatlich abgerechnet',
        pricePerMonth: '{{price}} pro Monat',
        saving: 'Spare {{percent}}\u00a0%',
        subscribe: {
            month: 'Für {{price}} pro Monat abonnieren',
            year: 'Für {{price}} pro Jahr abonnieren',
        },
        waiting: 'Warten auf den Store\u00a0…',
        renewal: 'Verlängert sich automatisch. Jederzeit kündbar.',
    },
    notOnSale: {
        title: 'Abos sind noch nicht erhältlich',
        signedOut:
            'Hat dein Konto schon Premium? Melde dich an, um es auf diesem Handy freizuschalten.',
        signedIn:
            'Wurde Premium für {{email}} freigeschaltet, kannst du es unten wiederherstellen.',
        signIn: 'Anmelden',
    },
    active: {
        title: 'Premium ist aktiv',
        until: 'Bis {{date}}',
        noExpiry: 'Ohne Enddatum',
        thanks: 'Danke, dass du Fernmark werbefrei hältst.',
    },
    restore: 'Käufe wiederherstellen',
    privacy: 'Datenschutz',
    outcome: {
        pending: {
            title: 'Dein Kauf wartet auf Bestätigung',
            message: 'Premium beginnt, sobald der Store ihn bestätigt.',
        },
        purchaseFailed: {
            title: 'Der Kauf hat nicht geklappt',
            message: 'Es hat sich nichts geändert. Versuche es erneut.',
        },
        nothingToRestore: {
            title: 'Nichts wiederherzustellen',
            message: 'Es wurde kein aktives Premium-Abo gefunden.',
        },
        restoreFailed: {
            title: 'Käufe konnten nicht wiederhergestellt werden',
            message: 'Es hat sich nichts geändert. Prüfe deine Verbindung und versuche es erneut.',
        },
    },
};
