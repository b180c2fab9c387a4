const { TestEnvironment } = require('jest-environment-node');

const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Exposes `setProcessTimeZone` to tests. A test's own `process.env` is a copy, so assigning `TZ`
 * there does not affect `Date`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.global.setProcessTimeZone = (timeZone) => {
            process.env.TZ = timeZone;
        };
    }

    async teardown() {
        process.env.TZ = INITIAL_TIME_ZONE;
        await super.teardown();
    }
};
