import type { Clock } from '../../app/src/ports/Clock';

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
    private instant = new Date('2026-10-17T09:41:00').getTime();

    now(): number {
        return this.instant;
    }

    /** Accepts epoch milliseconds or an ISO date-time, which is local time without an offset. */
    setTime(time: number | string): void {
        this.instant = new Date(time).getTime();
    }

    advanceTime(durationMs: number): void {
        this.instant += durationMs;
    }
}
