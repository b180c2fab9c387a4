import { getSeason, getUserHemisphere } from './season';

it.each([
    [12, 'north', 'winter'],
    [2, 'north', 'winter'],
    [3, 'north', 'spring'],
    [8, 'north', 'summer'],
    [11, 'north', 'autumn'],
    [12, 'south', 'summer'],
    [6, 'south', 'winter'],
] as const)('month %i in the %s is %s', (month, hemisphere, expected) => {
    expect(getSeason(month, hemisphere)).toBe(expected);
});

describe('getUserHemisphere', () => {
    it('prefers the last known position', () => {
        expect(getUserHemisphere({ lat: -41, lon: 174 }, { lat: 46 })).toBe('south');
    });

    it('falls back to the newest spot', () => {
        expect(getUserHemisphere(null, { lat: -41 })).toBe('south');
    });

    it('defaults to north', () => {
        expect(getUserHemisphere(null, undefined)).toBe('north');
    });
});
