import { getMonth, getPeriodRange, getWeekIndex, getYear } from '../calendar';
import { getSeason, type Hemisphere, type Season } from '../season';
import type { Challenge, ChallengePeriod, LocalDate } from '../types';

export const CHALLENGE_XP: Record<ChallengePeriod, number> = { week: 50, month: 150, season: 300 };

/** MaterialCommunityIcons glyph names. Rule keys are persisted in journals: never rename one. */
export const CHALLENGE_ICONS = {
    visitCount: 'shoe-print',
    visitDayCount: 'white-balance-sunny',
    visitWeekCount: 'calendar-check',
    visitedSpotCount: 'map-marker-multiple',
    visitedActivityCount: 'shape',
    newSpotCount: 'map-marker-plus',
    photoCount: 'camera',
    noteCount: 'pencil',
    twilightVisitCount: 'weather-sunset',
    nightVisitCount: 'weather-night',
    meadowVisitCount: 'flower',
    watersideVisitCount: 'waves',
    forestVisitCount: 'leaf-maple',
    snowVisitCount: 'snowflake',
} as const;

export type ChallengeRuleKey = keyof typeof CHALLENGE_ICONS;

interface ChallengeTemplate {
    ruleKey: ChallengeRuleKey;
    target: number;
    /** Restricts the template to periods that start in this season. */
    season?: Season;
}

/**
 * Periods rotate through the templates of their season. The count per season (7, 7 and 5) is
 * coprime with the count of periods per year, so every template is eventually selected.
 */
export const CHALLENGE_TEMPLATES: Record<ChallengePeriod, readonly ChallengeTemplate[]> = {
    week: [
        { ruleKey: 'visitDayCount', target: 2 },
        { ruleKey: 'photoCount', target: 6 },
        { ruleKey: 'visitedSpotCount', target: 2 },
        { ruleKey: 'noteCount', target: 2 },
        { ruleKey: 'visitCount', target: 3 },
        { ruleKey: 'newSpotCount', target: 2 },
        { ruleKey: 'visitedActivityCount', target: 2 },
    ],
    month: [
        { ruleKey: 'visitDayCount', target: 6 },
        { ruleKey: 'photoCount', target: 20 },
        { ruleKey: 'visitedSpotCount', target: 5 },
        { ruleKey: 'twilightVisitCount', target: 2 },
        { ruleKey: 'newSpotCount', target: 5 },
        { ruleKey: 'noteCount', target: 5 },
        { ruleKey: 'meadowVisitCount', target: 3, season: 'spring' },
        { ruleKey: 'watersideVisitCount', target: 3, season: 'summer' },
        { ruleKey: 'forestVisitCount', target: 3, season: 'autumn' },
        { ruleKey: 'nightVisitCount', target: 2, season: 'winter' },
    ],
    season: [
        { ruleKey: 'visitWeekCount', target: 8 },
        { ruleKey: 'visitedActivityCount', target: 5 },
        { ruleKey: 'visitDayCount', target: 12 },
        { ruleKey: 'visitedSpotCount', target: 10 },
        { ruleKey: 'meadowVisitCount', target: 6, season: 'spring' },
        { ruleKey: 'watersideVisitCount', target: 8, season: 'summer' },
        { ruleKey: 'forestVisitCount', target: 8, season: 'autumn' },
        { ruleKey: 'snowVisitCount', target: 4, season: 'winter' },
    ],
};

export interface CurrentChallenge extends Challenge {
    ruleKey: ChallengeRuleKey;
}

export interface ChallengeStatus extends CurrentChallenge {
    season: Season;
    /** Includes the current day. */
    remainingDayCount: number;
    requiresPremium: boolean;
}

function getPeriodIndex(period: ChallengePeriod, periodStart: LocalDate): number {
    if (period === 'week') {
        return getWeekIndex(periodStart);
    }
    const monthIndex = getYear(periodStart) * 12 + getMonth(periodStart);
    return period === 'month' ? monthIndex : monthIndex / 3;
}

/** Returns the challenge of the period that contains `date`, with no progress. */
export function selectChallenge(
    period: ChallengePeriod,
    date: LocalDate,
    hemisphere: Hemisphere,
): CurrentChallenge {
    const periodStart = getPeriodRange(period, date).start;
    const season = getSeason(getMonth(periodStart), hemisphere);
    const templates = CHALLENGE_TEMPLATES[period].filter(
        (template) => template.season === undefined || template.season === season,
    );
    const { ruleKey, target } = templates[getPeriodIndex(period, periodStart) % templates.length];
    return {
        id: `${period}-${periodStart}`,
        period,
        periodStart,
        ruleKey,
        target,
        progress: 0,
        completedAt: null,
    };
}

function hasKnownRule(challenge: Challenge): challenge is CurrentChallenge {
    return Object.hasOwn(CHALLENGE_ICONS, challenge.ruleKey);
}

/**
 * Chooses between the `selected` challenge of a period and its `stored` row. A challenge that has
 * progress keeps its rule when the hemisphere changes, and a completed period stays completed.
 */
export function resolveChallenge(
    selected: CurrentChallenge,
    stored: Challenge | null,
): CurrentChallenge {
    if (stored !== null && stored.progress > 0 && hasKnownRule(stored)) {
        return stored;
    }
    return { ...selected, completedAt: stored?.completedAt ?? null };
}
