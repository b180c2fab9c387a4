import type { TestContext } from '../testing/createTestContext';
import type { Model } from './journalModel';

export interface ActionParameters {
    spotIndex: number;
    photoCount: number;
    dayCount: number;
}

/** Changes the real journal through its service, and `model` by the product rules. */
export type Action<Parameters = ActionParameters> = (
    context: TestContext,
    model: Model,
    parameters: Parameters,
) => Promise<void>;

export async function expectSpotLimit(result: Promise<unknown>): Promise<void> {
    await expect(result).rejects.toMatchObject({ code: 'spotLimitReached' });
}
