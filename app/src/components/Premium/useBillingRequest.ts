import { useState } from 'react';

import { useDependencies } from '../../providers/DependenciesProvider';
import type { PurchaseOutcome, RestoreOutcome } from '../../services/premium.service';
import { useAppDispatch } from '../../store/hooks';
import { purchasePlan, restorePurchases } from '../../store/premium.thunks';
import type { AppThunk } from '../../store/types';

type BillingOutcome = PurchaseOutcome | RestoreOutcome;
type RunningStatus = 'purchasing' | 'restoring';
export type BillingStatus = 'idle' | RunningStatus | BillingOutcome;

interface BillingRequest {
    /** The request that is running, or the outcome of the last one. */
    status: BillingStatus;
    startPurchase: (planId: string) => void;
    startRestore: () => void;
}

export function useBillingRequest(): BillingRequest {
    const dispatch = useAppDispatch();
    const { haptics } = useDependencies();
    const [status, setStatus] = useState<BillingStatus>('idle');

    async function runRequest(
        runningStatus: RunningStatus,
        request: AppThunk<BillingOutcome>,
    ): Promise<void> {
        setStatus(runningStatus);
        const outcome = await dispatch(request);
        setStatus(outcome);
        if (outcome === 'purchased' || outcome === 'restored') {
            haptics.playEffect('success');
        }
    }

    return {
        status,
        startPurchase: (planId) => void runRequest('purchasing', purchasePlan(planId)),
        startRestore: () => void runRequest('restoring', restorePurchases()),
    };
}
