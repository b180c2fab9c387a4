import { useEffect, useState } from 'react';

import type { AppDependencies } from '../ports/AppDependencies';
import { openServiceContext } from '../services/context';
import { type AppStore, openStore } from '../store/store';

type Startup =
    | { status: 'loading' }
    | { status: 'ready'; store: AppStore }
    | { status: 'failed'; retry: () => void };

/** Opens the database and the store. A failure can be retried and never resets any data. */
export function useStartup(dependencies: AppDependencies): Startup {
    const [startup, setStartup] = useState<Startup>({ status: 'loading' });
    const [attemptIndex, setAttemptIndex] = useState(0);

    useEffect(() => {
        openServiceContext(dependencies)
            .then(openStore)
            .then((store) => setStartup({ status: 'ready', store }))
            .catch(() =>
                setStartup({ status: 'failed', retry: () => setAttemptIndex(attemptIndex + 1) }),
            );
    }, [dependencies, attemptIndex]);

    return startup;
}
