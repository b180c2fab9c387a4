import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { addSpot, addVisit } from '../../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import { renderApp } from '../../../../dev/testing/renderApp';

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

async function openSpotList() {
    await renderApp(context);
    await userEvent.press(await screen.findByRole('tab', { name: 'Spots' }));
}

function getListedNames() {
    return screen.queryAllByText(/^(Two Heron Cove|Zürichsee)$/).map((text) => text.props.children);
}

async function pressControl(role: string, name: string) {
    await userEvent.press(await screen.findByRole(role, { name }));
}

async function requestCoveDeletion() {
    fireEvent(screen.getByRole('button', { name: /^Two Heron Cove/ }), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
    });
    await screen.findByText('Its 2 visits are deleted too. Photos in your library are kept.');
}

test('typing narrows the list', async () => {
    await openSpotList();

    fireEvent.changeText(screen.getByLabelText('Search by name'), 'zurich');

    expect(getListedNames()).toEqual(['Zürichsee']);
});

test('the no-result state restores the whole list', async () => {
    await openSpotList();
    fireEvent.changeText(screen.getByLabelText('Search by name'), 'volcano');
    await pressControl('checkbox', 'Favourites');

    await pressControl('button', 'Show all spots');

    expect(screen.getByText('2 spots')).toBeOnTheScreen();
});

test('the activity sheet filters the list', async () => {
    await openSpotList();

    await pressControl('button', 'Filter by activity');
    await pressControl('radio', 'Canoeing');

    expect(getListedNames()).toEqual(['Two Heron Cove']);
});

test('sorting by distance requests the position and shows it on the cards', async () => {
    context.location.permission = 'undetermined';
    await openSpotList();

    await pressControl('button', 'Sort by: Date added');
    await pressControl('radio', 'Nearest');

    expect(await screen.findByText('· 882 m')).toBeOnTheScreen();
});

test('sorting by distance without permission links to the system settings', async () => {
    context.location.permission = 'denied';
    await openSpotList();
    await pressControl('button', 'Sort by: Date added');
    await pressControl('radio', 'Nearest');

    await pressControl('button', 'Open settings');

    expect(context.system.settingsOpenCount).toBe(1);
});

test('the heart on a card adds the spot to the favourites', async () => {
    await openSpotList();

    await userEvent.press(screen.getAllByRole('button', { name: 'Add to favourites' })[0]);
    await screen.findByRole('button', { name: 'Remove from favourites' });
    await pressControl('checkbox', 'Favourites');

    expect(getListedNames()).toEqual(['Zürichsee']);
});

test('the screen reader action deletes a spot after confirmation', async () => {
    await openSpotList();
    await requestCoveDeletion();

    await pressControl('button', 'Delete');
    await screen.findByText('Spot deleted');

    expect(getListedNames()).toEqual(['Zürichsee']);
});

test('a failed deletion is reported in the dialog', async () => {
    await openSpotList();
    await requestCoveDeletion();
    jest.spyOn(await context.openSqlDriver(), 'runStatement').mockRejectedValue(
        new Error('disk I/O error'),
    );

    await pressControl('button', 'Delete');

    expect(await screen.findByRole('alert')).toHaveTextContent(
        'Could not delete. Please try again.',
    );
});
