import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useBackupAlert } from '../components/Backup/useBackupAlert';
import { MapScreen } from '../components/Map/MapScreen';
import { MemoriesScreen } from '../components/Memories/MemoriesScreen';
import { useNotificationTaps } from '../components/Memories/useNotificationTaps';
import { ProfileScreen } from '../components/Profile/ProfileScreen';
import { useDraftReminder } from '../components/SpotEdit/useDraftReminder';
import { SpotListScreen } from '../components/SpotList/SpotListScreen';
import { WorldScreen } from '../components/World/WorldScreen';
import { useGetUnseenMemoryCountQuery } from '../store/memory.queries';
import type { HomeTabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs(): ReactElement {
    const { data: unseenMemoryCount } = useGetUnseenMemoryCountQuery();
    useBackupAlert();
    useDraftReminder();
    useNotificationTaps();

    return (
        <Tab.Navigator
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
        >
            <Tab.Screen name="World" component={WorldScreen} />
            <Tab.Screen name="Map" component={MapScreen} />
            <Tab.Screen name="Spots" component={SpotListScreen} />
            <Tab.Screen
                name="Memories"
                component={MemoriesScreen}
                options={{ tabBarBadge: unseenMemoryCount || undefined }}
            />
            <Tab.Screen name="Profile" component={ProfileScreen} />
        </Tab.Navigator>
    );
}
