import { useEffect, useState } from 'react';

import type { LocateResult } from '../../services/location.service';
import { useAppDispatch } from '../../store/hooks';
import { locateDevice } from '../../store/location.thunks';

interface LocateRequest {
    status: LocateResult['status'] | 'locating';
    retryRequest: () => void;
}

/** Locates the device on mount. The resulting position is read from the store. */
export function useLocateRequest(): LocateRequest {
    const dispatch = useAppDispatch();
    const [status, setStatus] = useState<LocateRequest['status']>('locating');

    useEffect(() => {
        if (status === 'locating') {
            dispatch(locateDevice()).then(
                (result) => setStatus(result.status),
                () => setStatus('timeout'),
            );
        }
    }, [dispatch, status]);

    return { status, retryRequest: () => setStatus('locating') };
}
