import { useEffect, useState } from 'react';

import type { AppDependencies } from '../ports/AppDependencies';
import { openServiceContext } from '../services/context';
import { type AppStore, openStore } from '../store/store';

type StartupState =
    | { status: 'loading' }
    | { status: 'ready'; store: AppStore }
    | { status: 'failed'; retry: () => void };

/** Opens the database and the store. A failure can be retried and never resets any data. */
export function useStartup(dependencies: AppDependencies): StartupState {
    const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
    const [attemptIndex, setAttemptIndex] = useState(0);

    useEffect(() => {
        openServiceContext(dependencies)
            .then(openStore)
            .then((store) => setStartup({ status: 'ready', store }))
            .catch((error: unknown) => {
                dependencies.reportError(error);
                setStartup({ status: 'failed', retry: () => setAttemptIndex(attemptIndex + 1) });
            });
    }, [dependencies, attemptIndex]);

    return startup;
}
