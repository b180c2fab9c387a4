import type { directions as source } from '../en/directions';
import type { Translation } from '../translation';

export const directions: Translation<typeof source> = {
    showOnMap: 'Auf Karte zeigen',
    accurateTo: 'Auf {{distance}} genau',
    copy: 'Kopieren',
    copied: 'Koordinaten kopiert',
    copyFailed: 'Die Koordinaten konnten nicht kopiert werden.',
    mapsApp: {
        action: 'Karten-App',
        title: 'In deiner Karten-App öffnen?',
        message:
            'Die Position des Spots wird an diese App übergeben, die sie an ihren Anbieter senden kann. Der Name und deine Notizen bleiben in Fernmark.',
        confirm: 'Öffnen',
        missing: 'Keine Karten-App gefunden. Du kannst stattdessen die Koordinaten kopieren.',
    },
    sun: {
        title: 'Licht heute',
        timeZone: 'In deiner Zeitzone',
        sunrise: 'Sonnenaufgang',
        sunset: 'Sonnenuntergang',
        goldenHour: 'Goldene Stunde',
        polarDay: 'Mitternachtssonne: Die Sonne geht heute nicht unter.',
        polarNight: 'Polarnacht: Die Sonne geht heute nicht auf.',
    },
    compass: {
        title: 'Kompass',
        locating: 'Standort wird gesucht\u00a0…',
        straightLine: 'Luftlinie',
        arrived: 'Du bist da',
        bearing: 'Richtung',
        accuracy: 'GPS-Genauigkeit',
        clockDirection: 'Der Spot liegt auf {{hour}} Uhr',
        hint: 'Funktioniert offline. Halte dein Handy flach und achte aufs Gelände: Der Pfeil kennt keine Wege.',
        noHeading: 'Kein Kompasssignal. Richte dein Handy nach Norden aus, um den Pfeil zu lesen.',
        stalePosition: 'Ab deinem letzten bekannten Standort. Warten auf GPS\u00a0…',
        weakSignal: 'Dein Standort ist zu ungenau, um dem Pfeil so nah am Spot zu trauen.',
        spotMissing: 'Diesen Spot gibt es nicht mehr',
        points: {
            n: 'N',
            ne: 'NO',
            e: 'O',
            se: 'SO',
            s: 'S',
            sw: 'SW',
            w: 'W',
            nw: 'NW',
        },
    },
    locationFailures: {
        denied: 'Der Kompass braucht deinen Standort, um dir den Weg zu zeigen, und sendet ihn nirgendwohin.',
        servicesOff:
            'Schalte den Standort in den Einstellungen deines Handys ein und versuche es erneut.',
        timeout: 'Geh an eine Stelle mit freier Sicht zum Himmel und versuche es erneut.',
    },
};
