/** Local times of one summer day at the preview's default position. */
export const DAWN = '2026-07-15T06:20';
export const NOON = '2026-07-15T12:00';
export const GOLDEN_HOUR = '2026-07-15T20:50';
export const NIGHT = '2026-07-15T23:50';
