import { countDaysBetween, getMonth, getPeriodRange } from '../domain/calendar';
import { canJoinChallenge } from '../domain/premium';
import {
    type ChallengeStatus,
    type CurrentChallenge,
    resolveChallenge,
    selectChallenge,
} from '../domain/progress/challenges';
import { getSeason, getUserHemisphere } from '../domain/season';
import { CHALLENGE_PERIODS } from '../domain/types';
import {
    countChallengeProgress,
    findChallenge,
    saveChallenge,
} from '../storage/challenge.repository';
import type { Transaction } from '../storage/database';
import { findNewestSpotPosition } from '../storage/progress.repository';
import { refreshSunPhases } from '../storage/sunPhase.repository';
import { getToday, hasPremium, type ServiceContext } from './context';

async function evaluateChallenges(
    transaction: Transaction,
    context: ServiceContext,
): Promise<ChallengeStatus[]> {
    await refreshSunPhases(transaction);
    const today = getToday(context);
    const hemisphere = getUserHemisphere(
        context.settings.get().lastPosition,
        await findNewestSpotPosition(transaction),
    );
    const statuses: ChallengeStatus[] = [];
    for (const period of CHALLENGE_PERIODS) {
        const range = getPeriodRange(period, today);
        const selected = selectChallenge(period, today, hemisphere);
        const challenge = resolveChallenge(selected, await findChallenge(transaction, selected.id));
        const isCompleted = challenge.completedAt !== null;
        const count = isCompleted
            ? challenge.target
            : await countChallengeProgress(transaction, challenge.ruleKey, range);
        statuses.push({
            ...challenge,
            progress: Math.min(count, challenge.target),
            season: getSeason(getMonth(today), hemisphere),
            remainingDayCount: countDaysBetween(today, range.end) + 1,
            requiresPremium: !isCompleted && !canJoinChallenge(period, hasPremium(context)),
        });
    }
    return statuses;
}

/** Returns the challenges of the current week, month and season. */
export function loadChallenges(context: ServiceContext): Promise<ChallengeStatus[]> {
    return context.database.runTransaction((transaction) =>
        evaluateChallenges(transaction, context),
    );
}

/** Stores the challenges that have changed and returns those that this call completed. */
export async function updateChallenges(
    transaction: Transaction,
    context: ServiceContext,
): Promise<CurrentChallenge[]> {
    const statuses = await evaluateChallenges(transaction, context);
    const challenges = statuses
        .filter((status) => status.completedAt === null && !status.requiresPremium)
        .map((status) => ({
            ...status,
            completedAt: status.progress === status.target ? context.clock.now() : null,
        }));
    for (const challenge of challenges) {
        const storedProgress = (await findChallenge(transaction, challenge.id))?.progress ?? 0;
        if (challenge.progress !== storedProgress || challenge.completedAt !== null) {
            await saveChallenge(transaction, challenge);
        }
    }
    return challenges.filter((challenge) => challenge.completedAt !== null);
}
