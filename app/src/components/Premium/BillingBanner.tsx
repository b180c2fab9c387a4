import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';
import type { BillingStatus } from './useBillingRequest';

/** Explains an outcome that left Premium inactive. The user's own cancellation needs no message. */
export function BillingBanner({ status }: { status: BillingStatus }): ReactElement | null {
    const { t } = useTranslation();
    const hasFailed = status === 'purchaseFailed' || status === 'restoreFailed';
    if (!hasFailed && status !== 'pending' && status !== 'nothingToRestore') {
        return null;
    }
    return (
        <Banner
            variant={hasFailed ? 'error' : 'info'}
            icon={status === 'pending' ? 'clock-outline' : undefined}
            title={t(`premium.outcome.${status}.title`)}
            message={t(`premium.outcome.${status}.message`)}
        />
    );
}
