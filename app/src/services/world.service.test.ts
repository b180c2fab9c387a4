import { seedWorldJournal } from '../../../dev/demo/seedWorldJournal';
import { addSpot, buildSpotInput } from '../../../dev/testing/builders';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { deleteSpot, updateSpot } from './spot.service';
import { loadWorld } from './world.service';

async function createJournal(description: string, premium = false) {
    const context = await createTestContext({ premium });
    await seedWorldJournal(context, description);
    return context;
}

test('an empty journal is the first tier without slots', async () => {
    expect(await loadWorld(await createTestContext())).toMatchObject({
        tierProgress: { tier: 1 },
        slots: [],
    });
});

test('deleting a spot moves no other', async () => {
    const context = await createJournal('12,20,forest');
    const [firstSlot, ...otherSlots] = (await loadWorld(context)).slots;

    await deleteSpot(context, firstSlot.spotId);

    expect((await loadWorld(context)).slots).toEqual(otherSlots);
});

test('adding a spot that is older than the others moves none of them', async () => {
    const context = await createJournal('12,20,forest');
    const { slots } = await loadWorld(context);
    context.clock.setTime('2020-01-01T12:00');

    await addSpot(context, { activityId: 'forestWalk' });

    expect((await loadWorld(context)).slots.slice(1)).toEqual(slots);
});

test('a spot whose activity changes moves to a slot for the new one', async () => {
    const context = await createJournal('3,20,forest');
    const [{ spotId }] = (await loadWorld(context)).slots;

    await updateSpot(context, spotId, buildSpotInput({ activityId: 'ballooning' }));

    expect((await loadWorld(context)).slots[0]).toEqual({
        spotId,
        tier: 3,
        slotIndex: 0,
        activityId: 'ballooning',
    });
});

test.each([
    [false, 3],
    [true, 5],
])('80 visit days with premium %s give slots of tier %i', async (premium, expectedTier) => {
    const { slots } = await loadWorld(await createJournal('1,80', premium));

    expect(slots).toMatchObject([{ tier: expectedTier }]);
});
