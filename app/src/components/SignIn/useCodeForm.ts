import { useState } from 'react';

import { CODE_LENGTH, CODE_LIFETIME_MS, extractCodeDigits } from '../../domain/backup/account';
import { hasBackupErrorCode } from '../../domain/backup/backupError';
import { useDependencies } from '../../providers/DependenciesProvider';
import { requestCode, signIn } from '../../store/account.thunks';
import { useAppDispatch } from '../../store/hooks';

type CodeStatus = 'idle' | 'verifying' | 'refused' | 'resending' | 'resent' | 'failed';

interface CodeForm {
    code: string;
    expiresAt: number;
    status: CodeStatus;
    /** The cause of the status `refused` or `failed`. */
    error: unknown;
    /** Submits the code as soon as it is complete. */
    changeCode: (text: string) => void;
    submitCode: () => void;
    resendCode: () => void;
}

export function useCodeForm(email: string, onSignedIn: () => void): CodeForm {
    const { clock, haptics } = useDependencies();
    const dispatch = useAppDispatch();
    const [code, setCode] = useState('');
    const [expiresAt, setExpiresAt] = useState(() => clock.now() + CODE_LIFETIME_MS);
    const [status, setStatus] = useState<CodeStatus>('idle');
    const [error, setError] = useState<unknown>(null);
    const isPending = status === 'verifying' || status === 'resending';

    function handleError(requestError: unknown): void {
        const isRefused = hasBackupErrorCode(requestError, 'invalidCode');
        haptics.playEffect('error');
        setError(requestError);
        setStatus(isRefused ? 'refused' : 'failed');
        if (isRefused) {
            setCode('');
        }
    }

    function verifyCode(completeCode: string): void {
        setStatus('verifying');
        dispatch(signIn(email, completeCode)).then(onSignedIn, handleError);
    }

    function changeCode(text: string): void {
        const digits = extractCodeDigits(text);
        if (isPending || digits === code) {
            return;
        }
        setCode(digits);
        setStatus('idle');
        if (digits.length === CODE_LENGTH) {
            verifyCode(digits);
        }
    }

    function resendCode(): void {
        if (isPending) {
            return;
        }
        setStatus('resending');
        dispatch(requestCode(email)).then(() => {
            setCode('');
            setExpiresAt(clock.now() + CODE_LIFETIME_MS);
            setStatus('resent');
        }, handleError);
    }

    return {
        code,
        expiresAt,
        status,
        error,
        changeCode,
        submitCode: () => verifyCode(code),
        resendCode,
    };
}
