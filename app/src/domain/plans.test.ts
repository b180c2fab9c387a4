import { calculateSavingPercent, type Plan, sortPlansByMonthlyPrice } from './plans';

const MONTHLY: Plan = { id: 'monthly', period: 'month', price: 3.49, currencyCode: 'EUR' };
const YEARLY: Plan = { id: 'yearly', period: 'year', price: 24.79, currencyCode: 'EUR' };

describe('calculateSavingPercent', () => {
    it('rounds a saving of 40.8% down', () => {
        expect(calculateSavingPercent(YEARLY, [MONTHLY, YEARLY])).toBe(40);
    });

    it('is 0 without a monthly plan', () => {
        expect(calculateSavingPercent(YEARLY, [YEARLY])).toBe(0);
    });

    it('is 0 for a plan that costs more than monthly payments', () => {
        expect(calculateSavingPercent({ ...YEARLY, price: 50 }, [MONTHLY])).toBe(0);
    });
});

describe('sortPlansByMonthlyPrice', () => {
    it('puts the lowest monthly price first', () => {
        expect(sortPlansByMonthlyPrice([MONTHLY, YEARLY])).toEqual([YEARLY, MONTHLY]);
    });
});
