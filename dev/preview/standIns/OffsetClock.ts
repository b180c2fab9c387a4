import type { Clock } from '../../../app/src/ports/Clock';

/** A running clock that can be set to another date. */
export class OffsetClock implements Clock {
    private offsetMs = 0;

    now(): number {
        return Date.now() + this.offsetMs;
    }

    setTime(instant: number): void {
        this.offsetMs = instant - Date.now();
    }
}
