import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { addSpot, addVisit } from '../../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import { enterText, pressControl, renderSpotList } from '../../../../dev/testing/journalSteps';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
    const coveId = await addSpot(context, {
        name: 'Two Heron Cove',
        activityId: 'canoeing',
        lat: 46.61,
        lon: 8.23,
    });
    await addVisit(context, coveId);
    await addVisit(context, coveId);
    context.clock.advanceTime(1000);
    await addSpot(context, { name: 'Zürichsee', activityId: 'sailing', lat: 47.25, lon: 8.68 });
});

function getListedNames() {
    return screen.queryAllByText(/^(Two Heron Cove|Zürichsee)$/).map((text) => text.props.children);
}

async function requestCoveDeletion() {
    fireEvent(screen.getByRole('button', { name: /^Two Heron Cove/ }), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
    });
    await screen.findByText('Its 2 visits are deleted too. Photos in your library are kept.');
}

test('typing narrows the list', async () => {
    await renderSpotList(context);

    await enterText('Search by name', 'zurich');

    expect(getListedNames()).toEqual(['Zürichsee']);
});

test('the result count is a native live region', async () => {
    await renderSpotList(context);

    expect(screen.getByText('2 spots')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('the no-result state restores the whole list', async () => {
    await renderSpotList(context);
    await enterText('Search by name', 'volcano');
    await pressControl('Favourites', 'checkbox');

    await pressControl('Show all spots');

    expect(screen.getByText('2 spots')).toBeOnTheScreen();
});

test('the activity sheet filters the list', async () => {
    await renderSpotList(context);

    await pressControl('Filter by activity');
    await pressControl('Canoeing', 'radio');

    expect(getListedNames()).toEqual(['Two Heron Cove']);
});

test('sorting by distance requests the position and shows it on the cards', async () => {
    context.location.permission = 'undetermined';
    await renderSpotList(context);

    await pressControl('Sort by: Date added');
    await pressControl('Nearest', 'radio');

    expect(await screen.findByText('· 882 m')).toBeOnTheScreen();
});

test('sorting by distance without permission links to the system settings', async () => {
    context.location.permission = 'denied';
    await renderSpotList(context);
    await pressControl('Sort by: Date added');
    await pressControl('Nearest', 'radio');

    await pressControl('Open settings');

    expect(context.system.settingsOpenCount).toBe(1);
});

test('the heart on a card adds the spot to the favourites', async () => {
    await renderSpotList(context);

    await userEvent.press(screen.getAllByRole('button', { name: 'Add to favourites' })[0]);
    await screen.findByRole('button', { name: 'Remove from favourites' });
    await pressControl('Favourites', 'checkbox');

    expect(getListedNames()).toEqual(['Zürichsee']);
});

test('the screen reader action deletes a spot after confirmation', async () => {
    await renderSpotList(context);
    await requestCoveDeletion();

    await pressControl('Delete');
    await screen.findByText('Spot deleted');

    expect(getListedNames()).toEqual(['Zürichsee']);
});

test('a failed deletion is reported in the dialog', async () => {
    await renderSpotList(context);
    await requestCoveDeletion();
    jest.spyOn(await context.openSqlDriver(), 'runStatement').mockRejectedValue(
        new Error('disk I/O error'),
    );

    await pressControl('Delete');

    expect(await screen.findByRole('alert')).toHaveTextContent(
        'Could not delete. Please try again.',
    );
});
