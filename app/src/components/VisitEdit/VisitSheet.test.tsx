import { act, fireEvent, screen } from '@testing-library/react-native';

import { addMediaSource, addSpot, addVisit } from '../../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import {
    enterText,
    loadNewestSpot,
    pressControl,
    quitApp,
    renderSpotDetail,
} from '../../../../dev/testing/journalSteps';
import { renderApp } from '../../../../dev/testing/renderApp';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
    const spotId = await addSpot(context);
    await addVisit(context, spotId, {
        visitedAt: Date.parse('2026-10-11T09:00'),
        note: 'Flat calm',
    });
    await renderSpotDetail(context);
});

async function chooseDate(dateTime: string) {
    await pressControl(/^Date,/);
    fireEvent(screen.getByLabelText('Date and time'), 'change', Date.parse(dateTime));
}

test('the preview shows the streak and the XP of the attached photos', async () => {
    context.mediaPicker.selection = [await addMediaSource(context), await addMediaSource(context)];
    await pressControl('Log visit');

    await pressControl('Add photos or videos');

    expect(await screen.findByText('Visit 10 XP, photos 4 XP')).toBeOnTheScreen();
    expect(screen.getByText('Extends your streak to 2 weeks')).toBeOnTheScreen();
});

test('a backdated visit is saved on the chosen day', async () => {
    await pressControl('Log visit');
    await screen.findByText('Your 2nd visit');
    await chooseDate('2026-05-24T10:30Z');
    await screen.findByText('Your 1st visit');

    await pressControl('Save visit');

    await screen.findByText('Visit saved');
    expect(await loadNewestSpot(context)).toMatchObject({
        visits: [{ localDate: '2026-10-11' }, { localDate: '2026-05-24' }],
    });
});

test('two presses before a render save one visit', async () => {
    await pressControl('Log visit');
    const saveButton = await screen.findByRole('button', { name: 'Save visit' });

    await act(async () => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
    });

    await screen.findByTestId('celebration');
    expect(await loadNewestSpot(context)).toMatchObject({
        visits: [{ localDate: '2026-10-17' }, { localDate: '2026-10-11' }],
    });
});

test('a future date is refused beside the field', async () => {
    await pressControl('Log visit');

    await chooseDate('2026-10-17T09:42');

    expect(await screen.findByText('A visit cannot be in the future')).toBeOnTheScreen();
});

test('closing a changed visit asks first', async () => {
    await pressControl('Log visit');
    await enterText('Note', 'Two herons');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an unsaved note is offered after a restart', async () => {
    await pressControl('Log visit');
    await enterText('Note', 'Two herons');
    await screen.findByText('10 / 2,000');
    await quitApp();

    await renderApp(context);
    await screen.findByText('You have an unsaved visit');
    await pressControl('Continue');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Two herons');
});

test('editing a visit replaces its note', async () => {
    await pressControl(/11 October 2026/);
    await enterText('Note', 'Choppy');

    await pressControl('Save visit');

    await screen.findByText('Visit saved');
    expect(await loadNewestSpot(context)).toMatchObject({
        visits: [{ localDate: '2026-10-11', note: 'Choppy' }],
    });
});

test('a visit is deleted after a confirmation', async () => {
    await pressControl(/11 October 2026/);
    await pressControl('Delete visit');

    await pressControl('Delete');

    expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});

test('a draft that cannot be read is restored when the sheet opens again', async () => {
    await pressControl('Log visit');
    await enterText('Note', 'First ice');
    await quitApp();
    await renderSpotDetail(context);
    const driver = await context.openSqlDriver();
    jest.spyOn(driver, 'queryRows').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await pressControl('Log visit');
    await screen.findByText('The visit could not be opened. Please try again.');

    await pressControl('Log visit');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('First ice');
});
