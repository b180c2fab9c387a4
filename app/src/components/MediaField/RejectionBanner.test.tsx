import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { RejectionBanner } from './RejectionBanner';

test('a reason lists at most 8 names', async () => {
    const rejections = [...'abcdefghi'].map((fileName) => ({
        fileName,
        reason: 'videoTooLong' as const,
    }));

    renderComponent(<RejectionBanner rejections={rejections} />);

    expect(
        await screen.findByText('Longer than 3 minutes: a, b, c, d, e, f, g, h, …'),
    ).toBeOnTheScreen();
});
