import type { directions as source } from '../en/directions';
import type { Translation } from '../translation';

export const directions: Translation<typeof source> = {
    showOnMap: 'Mostra sulla mappa',
    accurateTo: 'Precisione di {{distance}}',
    copy: 'Copia',
    copied: 'Coordinate copiate',
    copyFailed: 'Impossibile copiare le coordinate.',
    mapsApp: {
        action: 'App di mappe',
        title: 'Aprire nella tua app di mappe?',
        message:
            'La posizione dello spot passa a quell’app, che può inviarla al suo fornitore. Il nome e le tue note restano in Fernmark.',
        confirm: 'Apri',
        missing: 'Nessuna app di mappe trovata. Puoi copiare le coordinate.',
    },
    sun: {
        title: 'La luce di oggi',
        timeZone: 'Nel tuo fuso orario',
        sunrise: 'Alba',
        sunset: 'Tramonto',
        goldenHour: 'Ora d’oro',
        polarDay: 'Sole di mezzanotte: oggi il sole non tramonta.',
        polarNight: 'Notte polare: oggi il sole non sorge.',
    },
    compass: {
        title: 'Bussola',
        locating: 'Ricerca della posizione…',
        straightLine: 'in linea d’aria',
        arrived: 'Sei a destinazione',
        bearing: 'Direzione',
        accuracy: 'Precisione GPS',
        clockDirection: 'Lo spot è a ore {{hour}}',
        hint: 'Funziona offline. Tieni il telefono in piano e fai attenzione al terreno: la freccia ignora i sentieri.',
        noHeading:
            'Nessun segnale dalla bussola. Punta il telefono verso nord per leggere la freccia.',
        stalePosition: 'Dalla tua ultima posizione nota. In attesa del GPS…',
        weakSignal:
            'La tua posizione è troppo imprecisa per fidarti della freccia così vicino allo spot.',
        spotMissing: 'Questo spot non esiste più',
        points: {
            n: 'N',
            ne: 'NE',
            e: 'E',
            se: 'SE',
            s: 'S',
            sw: 'SO',
            w: 'O',
            nw: 'NO',
        },
    },
    locationFailures: {
        denied: 'La bussola ha bisogno della tua posizione per guidarti e non la invia a nessuno.',
        servicesOff: 'Attiva la localizzazione nelle impostazioni del telefono, poi riprova.',
        timeout: 'Spostati in un punto con il cielo aperto, poi riprova.',
    },
};
