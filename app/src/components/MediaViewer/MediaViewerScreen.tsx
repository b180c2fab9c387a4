import { ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { useGetSpotDetailQuery } from '../../store/spot.queries';
import { darkTheme } from '../../theme';
import { LoadingState, Screen } from '../ui';
import { MediaViewer } from './MediaViewer';

export function MediaViewerScreen({
    navigation,
    route,
}: RootScreenProps<'MediaViewer'>): ReactElement {
    const { data: detail, isLoading } = useGetSpotDetailQuery(route.params.spotId);
    const isEmpty = !isLoading && !detail?.media.length;

    useEffect(() => {
        if (isEmpty) {
            navigation.goBack();
        }
    }, [isEmpty, navigation]);

    return (
        <ThemeProvider value={darkTheme}>
            <StatusBar style="light" />
            {detail && !isEmpty ? (
                <MediaViewer
                    detail={detail}
                    initialMediaId={route.params.mediaId}
                    onClose={navigation.goBack}
                />
            ) : (
                <Screen>
                    <LoadingState />
                </Screen>
            )}
        </ThemeProvider>
    );
}
