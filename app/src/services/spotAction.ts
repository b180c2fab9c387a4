import type { Rewards } from '../domain/progress/rewards';
import type { MediaFile, SpotSummary } from '../domain/types';
import type { Transaction } from '../storage/database';
import { getSpotSummary } from '../storage/spot.repository';
import type { ServiceContext } from './context';
import { deleteUnreferencedFiles } from './mediaFile.service';
import { applyRewards } from './reward.service';

interface SpotActionOutcome {
    spotId: string;
    earnedXp?: number;
    removedMedia?: MediaFile[];
}

export interface SpotChange {
    summary: SpotSummary;
    rewards: Rewards;
}

/** Runs an action on one spot and its rewards in one transaction, then deletes removed files. */
export async function runSpotAction(
    context: ServiceContext,
    action: (transaction: Transaction) => Promise<SpotActionOutcome>,
): Promise<SpotChange> {
    const { outcome, change } = await context.database.runTransaction(async (transaction) => {
        const outcome = await action(transaction);
        const rewards = await applyRewards(transaction, context, outcome.earnedXp ?? 0);
        const summary = await getSpotSummary(transaction, outcome.spotId);
        return { outcome, change: { summary, rewards } };
    });
    await deleteUnreferencedFiles(context, outcome.removedMedia ?? []);
    return change;
}
