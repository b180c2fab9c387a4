import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { addSpot } from '../../../../dev/testing/builders';
import { createTestContext } from '../../../../dev/testing/createTestContext';
import {
    enterText,
    loadNewestSpot,
    pressControl,
    renderSpotList,
} from '../../../../dev/testing/journalSteps';
import { FamilyCover } from '../ui';

async function openCard(name: string) {
    const context = await createTestContext();
    await addSpot(context, { name });
    await renderSpotList(context);
    await pressControl(new RegExp(`^${name}`));
    await pressControl('Share');
    return { context, card: within(await screen.findByLabelText('Card preview')) };
}

test('sharing waits until the picture has loaded', async () => {
    const { context, card } = await openCard('Veil Falls');
    expect(screen.getByRole('button', { name: 'Share card' })).toBeDisabled();

    fireEvent(card.UNSAFE_getByType(FamilyCover), 'load');
    await pressControl('Share card');

    await waitFor(() => expect(context.shareSheet.sharedFiles).toHaveLength(1));
});

test('a changed title applies to the card alone', async () => {
    const { context, card } = await openCard('Veil Falls');
    await pressControl('Change the title');
    await enterText('Title on the card', 'Somewhere quiet');
    await pressControl('Done');

    expect(await card.findByText('Somewhere quiet')).toBeOnTheScreen();
    expect(await loadNewestSpot(context)).toMatchObject({ spot: { name: 'Veil Falls' } });
});

test('a spot named after its coordinates is titled with its family', async () => {
    const { card } = await openCard('46.6184, 8.2417');
    expect(card.getByText('Lake')).toBeOnTheScreen();
    expect(card.queryByText(/46\.6/)).toBeNull();
});
