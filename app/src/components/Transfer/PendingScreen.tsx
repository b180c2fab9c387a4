import type { ReactElement, ReactNode } from 'react';

import { ErrorState, LoadingState, Screen } from '../ui';

interface PendingScreenProps {
    header: ReactNode;
    hasFailed: boolean;
    onRetry: () => void;
}

/** Replaces a screen until its query has returned data. */
export function PendingScreen({ header, hasFailed, onRetry }: PendingScreenProps): ReactElement {
    return (
        <Screen scrollable header={header}>
            {hasFailed ? <ErrorState onRetry={onRetry} /> : <LoadingState />}
        </Screen>
    );
}
