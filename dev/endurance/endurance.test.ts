import fc from 'fast-check';

import { createTestContext } from '../testing/createTestContext';
import { JOURNAL_ACTIONS } from './journalActions';
import { createModel, observeJournal, predictObservation } from './journalModel';
import { SPOT_ACTIONS } from './spotActions';

const ACTIONS = { ...SPOT_ACTIONS, ...JOURNAL_ACTIONS };

const step = fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS)),
    spotIndex: fc.nat(3),
    photoCount: fc.nat(6),
    dayCount: fc.oneof(fc.nat(7), fc.nat(400)),
});

it('matches the model after every step of a random sequence of actions', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(step, { maxLength: 120, size: 'max' }), async (steps) => {
            const context = await createTestContext();
            const model = createModel();
            for (const { actionName, ...parameters } of steps) {
                model.stepIndex += 1;
                await ACTIONS[actionName](context, model, parameters);
                expect(await observeJournal(context)).toEqual(predictObservation(model.journal));
            }
        }),
        { seed: Number(process.env.ENDURANCE_SEED ?? 1), numRuns: 40 },
    );
}, 300_000);
