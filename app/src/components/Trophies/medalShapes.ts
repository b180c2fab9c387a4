import type { TrophyTier } from '../../domain/progress/trophies';

/** Builds a closed path in a 100 × 100 view box from evenly spaced vertices, starting at the top. */
function buildRadialPath(vertexCount: number, getRadius: (vertexIndex: number) => number): string {
    const vertices = Array.from({ length: vertexCount }, (_, index) => {
        const angle = (index / vertexCount) * 2 * Math.PI;
        const x = 50 + getRadius(index) * Math.sin(angle);
        const y = 50 - getRadius(index) * Math.cos(angle);
        return `${x.toFixed(2)} ${y.toFixed(2)}`;
    });
    return `M${vertices.join('L')}Z`;
}

/** Each tier has its own outline, so that color is not the only cue. */
export const MEDAL_PATHS: Record<TrophyTier, string> = {
    bronze: 'M50 9a41 41 0 1 0 0 82a41 41 0 1 0 0-82Z',
    silver: buildRadialPath(6, () => 44),
    gold: buildRadialPath(144, (index) => 42 + 3 * Math.cos((index * Math.PI) / 6)),
    legendary: buildRadialPath(16, (index) => (index % 2 === 0 ? 46 : 36)),
};
