import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateMonthlyPrice, calculateSavingPercent, type Plan } from '../../domain/plans';
import { useFormatters } from '../../locales/useFormatters';
import { Button, Footnote, RadioCard } from '../ui';
import { useStyles } from './styles';
import type { BillingStatus } from './useBillingRequest';

interface PlanPickerProps {
    /** Not empty. The first plan is selected initially. */
    plans: readonly Plan[];
    status: BillingStatus;
    onPurchase: (planId: string) => void;
}

export function PlanPicker({ plans, status, onPurchase }: PlanPickerProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { locale } = useFormatters();
    const [selectedPlan, setSelectedPlan] = useState(plans[0]);
    const isPurchasing = status === 'purchasing';

    function formatPrice(price: number, currency: string): string {
        return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(price);
    }

    function renderPlan(plan: Plan): ReactElement {
        const percent = calculateSavingPercent(plan, plans);
        const monthlyPrice = formatPrice(calculateMonthlyPrice(plan), plan.currencyCode);
        return (
            <RadioCard
                key={plan.id}
                title={t(`premium.plans.${plan.period}`)}
                value={formatPrice(plan.price, plan.currencyCode)}
                subtitle={
                    plan.period === 'month'
                        ? t('premium.plans.billedMonthly')
                        : t('premium.plans.pricePerMonth', { price: monthlyPrice })
                }
                badge={percent > 0 ? t('premium.plans.saving', { percent }) : undefined}
                selected={plan.id === selectedPlan.id}
                onPress={() => setSelectedPlan(isPurchasing ? selectedPlan : plan)}
            />
        );
    }

    const price = formatPrice(selectedPlan.price, selectedPlan.currencyCode);
    return (
        <>
            <View role="radiogroup" aria-label={t('premium.plans.label')} style={styles.plans}>
                {plans.map(renderPlan)}
            </View>
            <Button
                label={
                    isPurchasing
                        ? t('premium.plans.waiting')
                        : t(`premium.plans.subscribe.${selectedPlan.period}`, { price })
                }
                loading={isPurchasing}
                disabled={status === 'restoring' || status === 'pending'}
                onPress={() => onPurchase(selectedPlan.id)}
            />
            <Footnote text={t('premium.plans.renewal')} />
        </>
    );
}
