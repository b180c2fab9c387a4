export interface Plan {
    id: string;
    period: 'month' | 'year';
    /** Price per period in major units, such as 3.49. */
    price: number;
    /** ISO 4217 code. */
    currencyCode: string;
}

export const MONTHS_PER_PERIOD: Record<Plan['period'], number> = { month: 1, year: 12 };

export function calculateMonthlyPrice(plan: Plan): number {
    return plan.price / MONTHS_PER_PERIOD[plan.period];
}

/** Returns the saving of `plan` against the monthly plan, rounded down so it never overstates. */
export function calculateSavingPercent(plan: Plan, plans: readonly Plan[]): number {
    const monthlyPlan = plans.find(({ period }) => period === 'month');
    if (!monthlyPlan) {
        return 0;
    }
    return Math.max(0, Math.floor(100 - (100 * calculateMonthlyPrice(plan)) / monthlyPlan.price));
}

export function sortPlansByMonthlyPrice(plans: readonly Plan[]): Plan[] {
    return [...plans].sort(
        (first, second) => calculateMonthlyPrice(first) - calculateMonthlyPrice(second),
    );
}
