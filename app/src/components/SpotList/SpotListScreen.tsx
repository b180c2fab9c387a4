import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpotSummary } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectSpotCount } from '../../store/spots.slice';
import { SpotHereDialog } from '../SpotHere/SpotHereDialog';
import { useSpotCreation } from '../SpotHere/useSpotCreation';
import { EmptyState, Footnote, IconButton, OptionSheet, Screen, ScreenHeader } from '../ui';
import { DeleteSpotDialog } from './DeleteSpotDialog';
import { SpotBrowser } from './SpotBrowser';

export function SpotListScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const creation = useSpotCreation();
    const isEmpty = useAppSelector(selectSpotCount) === 0;
    const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
    const [spotToDelete, setSpotToDelete] = useState<SpotSummary | null>(null);

    const addActions = {
        here: creation.createSpotHere,
        coordinates: creation.createSpotByTyping,
        scan: (): void => navigation.navigate('PhotoDiscovery'),
        import: (): void => navigation.navigate('Import'),
    };

    const header = (
        <ScreenHeader title={t('common.tabs.spots')}>
            {!isEmpty && (
                <IconButton
                    icon="image-search-outline"
                    label={t('common.scanPhotos')}
                    onPress={addActions.scan}
                />
            )}
            <IconButton
                icon="plus"
                variant="inverse"
                label={t('spotList.add.title')}
                onPress={() => setIsAddSheetOpen(true)}
            />
        </ScreenHeader>
    );

    return (
        <>
            <Screen header={header} scrollable={isEmpty} padded={isEmpty}>
                {isEmpty ? (
                    <EmptyState
                        title={t('spotList.empty.title')}
                        message={t('spotList.empty.message')}
                        primaryAction={{
                            label: t('common.scanPhotos'),
                            icon: 'image-search-outline',
                            onPress: addActions.scan,
                        }}
                        secondaryAction={{
                            label: t('common.spotHere'),
                            icon: 'map-marker-plus',
                            onPress: addActions.here,
                        }}
                    >
                        <Footnote icon="lock-outline" text={t('spotList.empty.privacyNote')} />
                    </EmptyState>
                ) : (
                    <SpotBrowser onRequestDelete={setSpotToDelete} />
                )}
            </Screen>
            <OptionSheet
                visible={isAddSheetOpen}
                title={t('spotList.add.title')}
                options={[
                    {
                        key: 'here',
                        icon: 'map-marker-plus-outline',
                        title: t('common.spotHere'),
                        subtitle: t('spotList.add.hereHint'),
                    },
                    {
                        key: 'coordinates',
                        icon: 'keyboard-outline',
                        title: t('spotList.add.coordinates'),
                        subtitle: t('spotList.add.coordinatesHint'),
                    },
                    {
                        key: 'scan',
                        icon: 'image-search-outline',
                        title: t('common.scanPhotos'),
                        subtitle: t('spotList.add.scanHint'),
                    },
                    {
                        key: 'import',
                        icon: 'tray-arrow-down',
                        title: t('spotList.add.import'),
                        subtitle: t('spotList.add.importHint'),
                    },
                ]}
                onSelect={(key) => addActions[key]()}
                onClose={() => setIsAddSheetOpen(false)}
            />
            <SpotHereDialog creation={creation} />
            <DeleteSpotDialog spot={spotToDelete} onClose={() => setSpotToDelete(null)} />
        </>
    );
}
