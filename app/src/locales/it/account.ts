import type { account as source } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof source> = {
    signIn: 'Accedi',
    onlyForBackup: 'L’account serve solo per il backup online.',
    email: {
        title: 'Accedi con la tua email',
        message:
            'Ti invieremo un codice di sei cifre. Non serve una password e il primo accesso crea il tuo account.',
        restoreMessage:
            'Usa l’indirizzo con cui hai fatto il backup. Ti invieremo un codice di sei cifre.',
        label: 'Indirizzo email',
        placeholder: 'nome@example.com',
        invalid: 'Inserisci un indirizzo email valido',
        send: 'Invia il codice',
    },
    code: {
        title: 'Controlla la tua email',
        message: 'Inserisci il codice di sei cifre inviato a',
        label: 'Codice di sei cifre',
        expiresIn: 'Scade tra {{duration}}',
        expired: 'Questo codice è scaduto',
        resend: 'Invia un nuovo codice',
        resending: 'Invio…',
        resent: 'Abbiamo inviato un nuovo codice. I precedenti non sono più validi.',
    },
    signOut: {
        action: 'Esci',
        title: 'Vuoi uscire?',
        message:
            'Il diario resta su questo telefono e il backup nel tuo account. Il backup automatico si interrompe.',
    },
    deletion: {
        action: 'Elimina backup online e account',
        title: 'Eliminare backup e account?',
        message:
            'L’account {{email}}, tutti i suoi backup e l’eventuale Premium assegnato saranno eliminati per sempre. Tutti i telefoni verranno disconnessi.',
        kept: 'Il diario su questo telefono resta intatto.',
        failed: 'Non è stato possibile confermare l’eliminazione. Controlla la connessione e riprova.',
        signInFirst: 'Non è stato eliminato nulla. Prima accedi di nuovo.',
        done: 'Backup e account eliminati',
    },
};
