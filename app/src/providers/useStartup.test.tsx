import { renderHook, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../dev/testing/createTestContext';
import { useStartup } from './useStartup';

test('reports the error that prevents the database from opening', async () => {
    const context = await createTestContext();
    const reportError = jest.spyOn(context, 'reportError');
    jest.spyOn(context, 'openSqlDriver').mockRejectedValue(new Error('database is locked'));

    const { result } = renderHook(() => useStartup(context));

    await waitFor(() => expect(result.current.status).toBe('failed'));
    expect(reportError.mock.calls).toEqual([[new Error('database is locked')]]);
});
