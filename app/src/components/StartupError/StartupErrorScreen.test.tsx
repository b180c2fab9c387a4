import { screen, userEvent } from '@testing-library/react-native';

import { createTestContext } from '../../../../dev/testing/createTestContext';
import { renderApp } from '../../../../dev/testing/renderApp';

test('a retry opens the journal after the database failed to open', async () => {
    const context = await createTestContext();
    jest.spyOn(context, 'openSqlDriver').mockRejectedValueOnce(new Error('database is locked'));
    await renderApp(context);
    await screen.findByText('Your journal could not be opened');

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('tab', { name: 'Spots' })).toBeOnTheScreen();
});
