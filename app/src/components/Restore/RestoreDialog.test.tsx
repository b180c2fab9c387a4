import { screen, waitFor } from '@testing-library/react-native';

import { addSpot } from '../../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import { loadNewestSpot, pressControl } from '../../../../dev/testing/journalSteps';
import { buildArchive } from '../../../../dev/testing/transferFiles';
import { openTransferRow } from '../../../../dev/testing/transferSteps';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
    await addSpot(context);
    await openTransferRow(context, 'Restore an archive', buildArchive());
    await screen.findByLabelText('Spots: This phone 1, Archive 2');
});

test('cancelling keeps the journal and deletes the staged files', async () => {
    await pressControl('Cancel');
    await waitFor(() => expect(context.documents.listPaths()).toEqual([]));
    expect(await loadNewestSpot(context)).toMatchObject({ spot: { name: 'Two Heron Cove' } });
});

test('a failed restore says that nothing changed and can be repeated', async () => {
    context.disk.isFull = true;
    await pressControl('Replace');
    await screen.findByText('Your journal has not changed');

    context.disk.isFull = false;
    await pressControl('Replace');
    // Closes the celebration of the trophies that the restored journal has earned.
    await pressControl('Continue');

    expect(await screen.findByText('Journal restored')).toBeOnTheScreen();
});
