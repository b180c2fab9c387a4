import { render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

import { fontAssets } from '../../theme';
import { SelectedPin } from './SelectedPin';

test('the first frame has the final size on Android only', async () => {
    await loadAsync(fontAssets);
    render(<SelectedPin familyId="forest" />);
    expect(screen.root).toHaveStyle({
        transform: [{ scale: Platform.OS === 'android' ? 1 : 1 / 1.4 }],
    });
});
