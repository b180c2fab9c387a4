import { ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { StartupErrorScreen } from './components/StartupError/StartupErrorScreen';
import { SnackbarProvider } from './components/ui';
import { chooseLanguage } from './domain/settings';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppDependencies } from './ports/AppDependencies';
import { DependenciesProvider } from './providers/DependenciesProvider';
import { LanguageProvider } from './providers/LanguageProvider';
import { useDeviceEvents } from './providers/useDeviceEvents';
import { useStartup } from './providers/useStartup';
import { useAppSelector } from './store/hooks';
import { selectLanguage } from './store/settings.slice';
import { darkTheme, fontAssets, lightTheme } from './theme';

function Journal(): ReactElement {
    const language = useAppSelector(selectLanguage);
    useDeviceEvents();
    return (
        <LanguageProvider language={language}>
            <SnackbarProvider>
                <RootNavigator />
            </SnackbarProvider>
        </LanguageProvider>
    );
}

interface AppProps {
    dependencies: AppDependencies;
}

function Startup({ dependencies }: AppProps): ReactElement | null {
    const startup = useStartup(dependencies);
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

    useEffect(() => {
        if (!isLoading) {
            dependencies.splashScreen.hide();
        }
    }, [dependencies, isLoading]);

    if (isLoading) {
        return null;
    }
    if (startup.status === 'failed') {
        return (
            <LanguageProvider language={chooseLanguage(dependencies.getDeviceLanguages())}>
                <StartupErrorScreen onRetry={startup.retry} />
            </LanguageProvider>
        );
    }
    return (
        <StoreProvider store={startup.store}>
            <Journal />
        </StoreProvider>
    );
}

export function App({ dependencies }: AppProps): ReactElement {
    const { SafeAreaProvider } = dependencies;
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
            <SafeAreaProvider>
                <ThemeProvider value={theme}>
                    <KeyboardProvider>
                        <DependenciesProvider value={dependencies}>
                            <StatusBar style="auto" />
                            <Startup dependencies={dependencies} />
                        </DependenciesProvider>
                    </KeyboardProvider>
                </ThemeProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
