import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { celebrationDismissed, selectPendingAchievements } from '../../store/celebration.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Celebration } from './Celebration';
import { useStyles } from './styles';

/** A celebration waits while one of these routes is open, so that it interrupts no task. */
const DEFERRING_ROUTE_NAMES: readonly (keyof ReactNavigation.RootParamList)[] = [
    'Onboarding',
    'SpotEdit',
    'PhotoDiscovery',
];

interface CelebrationHostProps {
    /** The names of the routes on the root stack. */
    routeNames: readonly string[];
    children: ReactNode;
}

/** The overlay is a view and not a `Modal`, which iOS fails to present while another one is open. */
export function CelebrationHost({ routeNames, children }: CelebrationHostProps): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const achievements = useAppSelector(selectPendingAchievements);
    const isVisible =
        achievements.length > 0 && !DEFERRING_ROUTE_NAMES.some((name) => routeNames.includes(name));

    return (
        <View style={styles.fill}>
            {/* Without collapsable={false}, a change of aria-hidden would remount the native screens. */}
            <View collapsable={false} aria-hidden={isVisible} style={styles.fill}>
                {children}
            </View>
            {isVisible && (
                <Celebration
                    achievements={achievements}
                    onDismiss={() => dispatch(celebrationDismissed())}
                />
            )}
        </View>
    );
}
