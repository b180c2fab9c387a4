import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDependencies } from '../../providers/DependenciesProvider';

/** Opens the spot of a tapped notification. Call it in a screen that stays mounted. */
export function useNotificationTaps(): void {
    const { notifications } = useDependencies();
    const navigation = useNavigation();

    useEffect(
        () =>
            notifications.subscribeToTaps((spotId) =>
                // `navigate` would reuse an open SpotDetail, and its dialogs would target this spot.
                navigation.dispatch(StackActions.push('SpotDetail', { spotId })),
            ),
        [notifications, navigation],
    );
}
