import type { backup as source } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof source> = {
    title: 'Backup online',
    backUpNow: 'Esegui backup',
    restore: 'Ripristina',
    done: 'Backup completato',
    failed: 'Il backup non è stato completato',
    offline: 'Sei offline. Connettiti per fare il backup o ripristinare.',
    time: {
        today: 'Oggi, ore {{time}}',
        yesterday: 'Ieri, ore {{time}}',
        earlier: '{{date}}, ore {{time}}',
    },
    signedOut: {
        title: 'Metti al sicuro il diario',
        message:
            'Salva spot, visite, foto e video e ritrovali su un nuovo telefono. Nulla viene caricato finché non lo chiedi tu.',
    },
    sessionExpired: 'Accedi di nuovo',
    status: {
        none: 'Non ancora salvato',
        onlyHere: 'Solo su questo telefono',
        current: 'Backup eseguito',
        changed: 'Modificato dopo il backup',
        running: 'Backup in corso…',
        keepOpen: 'Tieni aperto Fernmark',
    },
    progress: {
        preparing: 'Preparazione…',
        files: 'Foto e video: {{completedFileCount, number}} di {{fileCount, number}}',
        finishing: 'Completamento…',
        retrying: 'Problema di connessione. Nuovo tentativo tra {{duration}}',
    },
    automatic: {
        paused: 'In pausa finché non rinnovi Premium',
        blocked: 'Il backup automatico è fermo',
        title: 'Backup automatico',
        subtitle: 'Con Wi-Fi, al massimo una volta al giorno',
    },
    conflict: {
        notice: 'Il tuo account contiene un backup diverso da questo telefono.',
        review: 'Confronta',
        title: 'Quale diario vuoi tenere?',
        phoneDate: 'Ultima modifica su questo telefono',
        phoneUnchanged: 'Questo telefono, invariato da',
        cloudDate: 'Ultimo backup',
        restore: 'Ripristina il backup',
        replace: 'Sostituisci il backup',
    },
    retention: 'Vengono conservati gli ultimi cinque backup.',
    cloud: {
        action: 'Ripristina un backup online',
        title: 'Backup',
        message:
            'Scegli il backup da ripristinare. Su questo telefono non cambia nulla finché non è scaricato e non confermi.',
        latest: 'Più recente',
        usage: '{{used}} di {{quota}} in uso.',
        download: 'Scarica e ripristina',
        loading: 'Ricerca dei backup…',
        loadFailed: 'Impossibile caricare i backup',
        emptyTitle: 'Nessun backup in questo account',
        emptyMessage:
            'Non c’è nulla di salvato per {{email}}. Fai prima un backup dal vecchio telefono o prova un altro indirizzo.',
        checkAgain: 'Controlla di nuovo',
        otherAddress: 'Usa un altro indirizzo',
        lockedTitle: 'Il backup online fa parte di Premium',
        archiveHint:
            'Per trasferire il diario senza Premium, esporta un archivio completo dal vecchio telefono e ripristinalo su questo.',
    },
    errors: {
        unreachable: 'Il server non è raggiungibile. Controlla la connessione e riprova.',
        serverUnavailable: 'Il server ha un problema. Riprova più tardi.',
        rateLimited: 'Troppi tentativi. Riprova tra {{minuteCount, number}} min.',
        corruptTransfer:
            'Alcuni dati sono arrivati danneggiati. Riprova con una connessione più stabile.',
        invalidCode: 'Codice errato o scaduto',
        invalidRequest: 'Il server ha rifiutato la richiesta. Aggiorna Fernmark e riprova.',
        mailUnavailable:
            'Non è stato possibile inviare l’email. Controlla l’indirizzo o riprova tra qualche minuto.',
        signInRequired:
            'La sessione è terminata e i backup sono fermi. Il diario su questo telefono è intatto.',
        premiumRequired:
            'Questo account non ha Premium attivo. Gli eventuali backup vengono conservati.',
        notFound: 'Questo backup non è più sul server. Scegline un altro.',
        concurrentChange: 'Il diario è cambiato più volte durante il backup. Riprova.',
        quotaExceeded:
            'Lo spazio per il backup è pieno. Rimuovi alcuni video o foto aggiunti di recente e riprova.',
        snapshotTooLarge:
            'Il diario è troppo grande per il backup online. Esporta invece un archivio.',
        mediaTooLarge:
            'Un video di «{{spotName}}» è troppo grande per il backup. Rimuovilo e riprova.',
        damagedMedia:
            'Una foto o un video di «{{spotName}}» è danneggiato su questo telefono. Rimuovilo e riprova.',
        diskFull:
            'Servono almeno {{size}} di spazio libero su questo telefono. Libera spazio e riprova.',
    },
};
