import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CelebrationHost } from '../components/Celebration/CelebrationHost';
import { CloudRestoreScreen } from '../components/CloudRestore/CloudRestoreScreen';
import { CompassScreen } from '../components/Compass/CompassScreen';
import { ExportScreen } from '../components/Export/ExportScreen';
import { ImportScreen } from '../components/Import/ImportScreen';
import { MediaViewerScreen } from '../components/MediaViewer/MediaViewerScreen';
import { OnboardingScreen } from '../components/Onboarding/OnboardingScreen';
import { PhotoDiscoveryScreen } from '../components/PhotoDiscovery/PhotoDiscoveryScreen';
import { PremiumScreen } from '../components/Premium/PremiumScreen';
import { PrivacyScreen } from '../components/Settings/PrivacyScreen';
import { SettingsScreen } from '../components/Settings/SettingsScreen';
import { ShareSpotScreen } from '../components/Share/ShareSpotScreen';
import { WorldShareScreen } from '../components/Share/WorldShareScreen';
import { YearInReviewScreen } from '../components/Share/YearInReviewScreen';
import { SignInScreen } from '../components/SignIn/SignInScreen';
import { SpotDetailScreen } from '../components/SpotDetail/SpotDetailScreen';
import { SpotEditScreen } from '../components/SpotEdit/SpotEditScreen';
import { TrophiesScreen } from '../components/Trophies/TrophiesScreen';
import { useAppSelector } from '../store/hooks';
import { useAppTheme } from '../theme';
import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen is a native modal: on iOS one would cover the snackbar and the celebrations.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

export function RootNavigator(): ReactElement {
    const theme = useAppTheme();
    const isOnboarded = useAppSelector((state) => state.settings.onboardingCompleted);
    return (
        <NavigationContainer theme={theme}>
            <Stack.Navigator
                screenOptions={{ headerShown: false }}
                layout={({ state, children }) => (
                    <CelebrationHost routeNames={state.routes.map((route) => route.name)}>
                        {children}
                    </CelebrationHost>
                )}
            >
                {isOnboarded ? (
                    <Stack.Group>
                        <Stack.Screen name="Home" component={HomeTabs} />
                        <Stack.Screen name="PhotoDiscovery" component={PhotoDiscoveryScreen} />
                        <Stack.Screen name="Trophies" component={TrophiesScreen} />
                        <Stack.Screen
                            name="SpotEdit"
                            component={SpotEditScreen}
                            options={SLIDE_UP}
                        />
                        <Stack.Screen name="Compass" component={CompassScreen} />
                        <Stack.Screen name="Settings" component={SettingsScreen} />
                        <Stack.Screen name="Import" component={ImportScreen} />
                        <Stack.Screen name="Export" component={ExportScreen} />
                        <Stack.Screen
                            name="ShareSpot"
                            component={ShareSpotScreen}
                            options={SLIDE_UP}
                        />
                        <Stack.Screen
                            name="WorldShare"
                            component={WorldShareScreen}
                            options={SLIDE_UP}
                        />
                        <Stack.Screen
                            name="YearInReview"
                            component={YearInReviewScreen}
                            options={SLIDE_UP}
                        />
                        <Stack.Screen name="SpotDetail" component={SpotDetailScreen} />
                        <Stack.Screen
                            name="MediaViewer"
                            component={MediaViewerScreen}
                            options={{ animation: 'fade', gestureEnabled: false }}
                        />
                    </Stack.Group>
                ) : (
                    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
                )}
                <Stack.Group navigationKey={isOnboarded ? 'journal' : 'onboarding'}>
                    <Stack.Screen name="Premium" component={PremiumScreen} options={SLIDE_UP} />
                    <Stack.Screen name="SignIn" component={SignInScreen} />
                    <Stack.Screen name="CloudRestore" component={CloudRestoreScreen} />
                    <Stack.Screen name="Privacy" component={PrivacyScreen} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
