/** A test file that uses this module selects `timeZoneEnvironment.js` in its docblock. */

declare function setProcessTimeZone(timeZone: string): void;

const TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland'];

export function setTimeZone(timeZone: string): void {
    setProcessTimeZone(timeZone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}

/** Runs the tests that `defineTests` declares once per time zone. */
export function describeInTimeZones(name: string, defineTests: () => void): void {
    describe.each(TIME_ZONES)(`${name} in %s`, (timeZone) => {
        beforeEach(() => setTimeZone(timeZone));
        defineTests();
    });
}
