import type { premium as source } from '../en/premium';
import type { Translation } from '../translation';

export const premium: Translation<typeof source> = {
    name: 'Fernmark Premium',
    headline: {
        spots: 'Spazio per ogni spot',
        maps: 'Ogni mappa con un tocco',
        world: 'Fai crescere il tuo mondo',
        memories: 'Non perdere una stagione',
        challenges: 'Più motivi per uscire',
        trophies: 'Entra nella leggenda',
        backup: 'Il tuo diario al sicuro',
        active: 'È tutto tuo',
    },
    spotLimit:
        'Un diario gratuito contiene {{limit}} spot e il tuo è pieno. Tutto ciò che contiene resta tuo.',
    benefits: {
        free: 'Gratis',
        spots: 'Spot',
        maps: 'Mappe',
        worldTiers: 'Stadi del mondo',
        memories: 'Ricordi, sfide',
        trophies: 'Trofei leggendari',
        backup: 'Backup online',
        unlimited: 'Illimitati',
        all: 'Tutto',
        allMaps: 'Tutte',
        allTiers: 'Tutti e {{tierCount}}',
        basic: 'Base',
        included: 'incluso',
        notIncluded: 'non incluso',
        rowLabel: '{{name}}. Gratis: {{free}}. Premium: {{premium}}.',
    },
    plans: {
        label: 'Piano',
        loading: 'Caricamento dei piani…',
        failedTitle: 'Impossibile caricare i piani',
        failedMessage: 'Controlla la connessione e riprova.',
        month: 'Mensile',
        year: 'Annuale',
        billedMonthly: 'Addebito mensile',
        pricePerMonth: '{{price}} al mese',
        saving: '−{{percent}}%',
        subscribe: { month: 'Abbonati a {{price}} al mese', year: 'Abbonati a {{price}} all’anno' },
        waiting: 'In attesa dello store…',
        renewal: 'Si rinnova automaticamente. Disdici quando vuoi.',
    },
    notOnSale: {
        title: 'I piani non sono ancora in vendita',
        signedOut: 'Se il tuo account ha già Premium, accedi per attivarlo su questo telefono.',
        signedIn: 'Se Premium è stato aggiunto a {{email}}, ripristinalo qui sotto.',
        signIn: 'Accedi',
    },
    active: {
        title: 'Premium è attivo',
        until: 'Scadenza: {{date}}',
        noExpiry: 'Senza scadenza',
        thanks: 'Grazie a te Fernmark resta senza pubblicità.',
    },
    restore: 'Ripristina acquisti',
    privacy: 'Privacy',
    outcome: {
        pending: {
            title: 'Il tuo acquisto è in attesa di approvazione',
            message: 'Premium inizia appena lo store lo conferma.',
        },
        purchaseFailed: {
            title: 'L’acquisto non è andato a buon fine',
            message: 'Non è cambiato nulla. Riprova.',
        },
        nothingToRestore: {
            title: 'Niente da ripristinare',
            message: 'Non è stato trovato un abbonamento Premium attivo.',
        },
        restoreFailed: {
            title: 'Impossibile ripristinare gli acquisti',
            message: 'Non è cambiato nulla. Controlla la connessione e riprova.',
        },
    },
};
