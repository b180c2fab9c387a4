const LEVEL_XP_FACTOR = 50;

export interface LevelProgress {
    remainingXp: number;
    /** Share of the current level that is complete, from 0 to 1. */
    fraction: number;
}

export function calculateLevel(xp: number): number {
    return Math.floor(Math.sqrt(xp / LEVEL_XP_FACTOR)) + 1;
}

function getLevelStartXp(level: number): number {
    return LEVEL_XP_FACTOR * (level - 1) ** 2;
}

export function calculateLevelProgress(xp: number): LevelProgress {
    const level = calculateLevel(xp);
    const startXp = getLevelStartXp(level);
    const nextStartXp = getLevelStartXp(level + 1);
    return { remainingXp: nextStartXp - xp, fraction: (xp - startXp) / (nextStartXp - startXp) };
}
