const GRADIENT_COUNT = 256;
const GRADIENT_ANGLES = Array.from(
    { length: GRADIENT_COUNT },
    (_, index) => (index / GRADIENT_COUNT) * 2 * Math.PI,
);
const GRADIENT_X = GRADIENT_ANGLES.map(Math.cos);
const GRADIENT_Y = GRADIENT_ANGLES.map(Math.sin);

/** Returns a reproducible value in [0, 1) for an integer lattice point. */
export function hashLatticePoint(column: number, row: number, seed: number): number {
    let hash = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1) ^ (seed * 0x9e3779b1);
    hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function interpolateSmoothly(start: number, end: number, fraction: number): number {
    return start + (end - start) * fraction ** 3 * (fraction * (fraction * 6 - 15) + 10);
}

/** Perlin noise with a wavelength of 1, roughly in [-1, 1]. */
export function sampleNoise(x: number, y: number, seed: number): number {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const offsetX = x - column;
    const offsetY = y - row;

    function sampleCorner(cornerX: number, cornerY: number): number {
        const hash = hashLatticePoint(column + cornerX, row + cornerY, seed);
        const index = Math.floor(hash * GRADIENT_COUNT);
        return GRADIENT_X[index] * (offsetX - cornerX) + GRADIENT_Y[index] * (offsetY - cornerY);
    }

    const top = interpolateSmoothly(sampleCorner(0, 0), sampleCorner(1, 0), offsetX);
    const bottom = interpolateSmoothly(sampleCorner(0, 1), sampleCorner(1, 1), offsetX);
    return interpolateSmoothly(top, bottom, offsetY) * Math.SQRT2;
}

/** Sums `octaveCount` octaves, each rotated and about half as large as the one before. */
export function sampleFractalNoise(
    x: number,
    y: number,
    seed: number,
    octaveCount: number,
): number {
    const value = sampleNoise(x, y, seed);
    if (octaveCount === 1) {
        return value;
    }
    const detail = sampleFractalNoise(
        1.6 * x + 1.2 * y,
        1.6 * y - 1.2 * x,
        seed + 1,
        octaveCount - 1,
    );
    return value + 0.46 * detail;
}
