import type { memories as source } from '../en/memories';
import type { Translation } from '../translation';

export const memories: Translation<typeof source> = {
    title: 'Ricordi',
    today: 'Oggi',
    earlierThisMonth: 'Questo mese',
    new: 'Nuovo',
    quotation: '«{{text}}»',
    anniversary: {
        today_one: 'Oggi, un anno fa',
        today_other: 'Oggi, {{count}} anni fa',
        earlier_one: '{{date}}, un anno fa',
        earlier_other: '{{date}}, {{count}} anni fa',
        message: 'Eri qui: {{date}}.',
    },
    seasonal: {
        label: 'Torna la stagione',
        message: 'È {{month}}, si ricomincia. Riparti da {{spotName}}.',
    },
    neglected: {
        label: 'Un preferito ti aspetta',
        message: 'La tua ultima visita: {{date}}.',
        neverVisited: 'Salvato più di un anno fa e mai visitato.',
    },
    empty: {
        title: 'I ricordi hanno bisogno di tempo',
        withDate: 'Il primo è in arrivo: {{date}}. Le tue vecchie foto possono anticiparlo.',
        withoutDate:
            'Il primo arriva un anno dopo la tua prima visita. Le tue vecchie foto possono anticiparlo.',
    },
    next: 'Prossimo ricordo: {{date}}.',
    premium: {
        title: 'Altri motivi per tornare',
        message:
            'Premium ti avvisa quando torna la stagione di un’attività o un preferito ti aspetta.',
    },
    notifications: {
        title: 'Notifiche dei ricordi',
        subtitle: 'Alle 9:00, nei giorni con un ricordo',
        denied: 'Le notifiche di Fernmark sono disattivate su questo telefono.',
        anniversary: {
            title: 'Accadde oggi',
            body: 'In questa data eri all’aperto. Scopri dove.',
        },
        seasonal: {
            title: 'Torna la stagione',
            body: 'È il periodo giusto per uno dei tuoi spot.',
        },
        neglected: {
            title: 'Un preferito ti aspetta',
            body: 'È passato un anno. Ci torniamo?',
        },
    },
};
