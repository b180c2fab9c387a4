import { screen } from '@testing-library/react-native';

import { addSpot } from '../../../../dev/testing/builders';
import { createTestContext } from '../../../../dev/testing/createTestContext';
import { pressControl } from '../../../../dev/testing/journalSteps';
import { buildCsv } from '../../../../dev/testing/transferFiles';
import { openTransferRow } from '../../../../dev/testing/transferSteps';
import { createSnapshot } from '../../services/snapshot.service';

test('over the free limit, the user picks the spot to keep', async () => {
    const context = await createTestContext();
    await Promise.all(Array.from({ length: 29 }, () => addSpot(context)));
    await openTransferRow(context, 'Import spots', buildCsv(2));
    await pressControl('Choose a file');
    expect(await screen.findByRole('checkbox', { name: /Place 2/ })).toBeDisabled();

    await pressControl(/Place 1/, 'checkbox');
    await pressControl(/Place 2/, 'checkbox');
    await pressControl('Continue');
    await pressControl('Lake', 'radio');
    await pressControl('Sailing', 'radio');
    await pressControl('Import 1 spot');

    await screen.findByText('Added to your journal', { includeHiddenElements: true });
    const { spots } = await createSnapshot(context);
    expect(spots.filter((spot) => spot.source === 'import')).toMatchObject([
        { name: 'Place 2', activityId: 'sailing' },
    ]);
});

test('a refused file shows the cause and the row', async () => {
    await openTransferRow(await createTestContext(), 'Import spots', 'name,lat,lon\n"Col,46,8');
    await pressControl('Choose a file');
    expect(await screen.findByText(/A quotation mark in row 2/)).toBeOnTheScreen();
});

test('the preview reports text that will be shortened', async () => {
    await openTransferRow(
        await createTestContext(),
        'Import spots',
        `lat,lon,note\n46,8,${'a'.repeat(2001)}`,
    );
    await pressControl('Choose a file');
    expect(await screen.findByText(/Note shortened to 2,000 characters/)).toBeOnTheScreen();
});
