/** Returns the equivalent of `degrees` nearest to `referenceDegrees`: 10 near 350 gives 370. */
export function unwrapDegrees(degrees: number, referenceDegrees: number): number {
    return degrees - 360 * Math.floor((degrees - referenceDegrees + 180) / 360);
}

/** Returns the equivalent angle in [-180, 180). */
export function wrapDegrees(degrees: number): number {
    return unwrapDegrees(degrees, 0);
}
