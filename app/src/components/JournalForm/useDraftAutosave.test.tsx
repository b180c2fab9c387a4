import { waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../../dev/testing/createTestContext';
import { enterText, pressControl, renderSpotList } from '../../../../dev/testing/journalSteps';

test('values that are superseded during a slow write are not written', async () => {
    const context = await createTestContext();
    await renderSpotList(context);
    await pressControl('Spot here');
    await enterText('Name', 'T');
    let completeWrite = () => {};
    const runStatement = jest
        .spyOn(await context.openSqlDriver(), 'runStatement')
        .mockReturnValueOnce(new Promise((resolve) => (completeWrite = resolve)));

    for (const name of ['Ta', 'Tan', 'Tans', 'Tansy']) {
        await enterText('Name', name);
    }
    completeWrite();

    await waitFor(() => {
        const writtenNames = runStatement.mock.calls
            .filter(([sql]) => sql.includes('INTO drafts'))
            .map(([, parameters]) => JSON.parse(String(parameters?.[1])).name);
        expect(writtenNames).toEqual(['Ta', 'Tansy']);
    });
});
