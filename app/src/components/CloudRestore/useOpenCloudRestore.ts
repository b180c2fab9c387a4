import { useNavigation } from '@react-navigation/native';

import { selectIsSignedIn } from '../../store/backup.selectors';
import { useAppSelector } from '../../store/hooks';

/** Returns a function that opens the account's backups, after a sign-in if one is needed. */
export function useOpenCloudRestore(): () => void {
    const navigation = useNavigation();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    return () =>
        isSignedIn
            ? navigation.navigate('CloudRestore')
            : navigation.navigate('SignIn', { next: 'restore' });
}
