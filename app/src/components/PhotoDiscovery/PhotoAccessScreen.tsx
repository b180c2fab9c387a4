import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../providers/DependenciesProvider';
import { useSpotCreation } from '../SpotHere/useSpotCreation';
import { Banner, Button, EmptyState, ListGroup, ListItem, Screen } from '../ui';
import { useStyles } from './PhotoAccessScreen.styles';
import type { PhotoScan } from './usePhotoScan';

interface PhotoAccessScreenProps {
    header: ReactElement;
    scan: PhotoScan;
}

/** Explains the scan before the system prompt, and after the permission has been denied. */
export function PhotoAccessScreen({ header, scan }: PhotoAccessScreenProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { photoLibrary, systemLinks } = useDependencies();
    const { createSpotByTyping } = useSpotCreation();
    const isDenied = scan.permission === 'denied';

    const footer = (
        <>
            {isDenied ? (
                <Button
                    label={t('common.openSettings')}
                    icon="cog-outline"
                    onPress={() => void systemLinks.openSettings()}
                />
            ) : (
                <Button
                    label={t('common.continue')}
                    onPress={() => void photoLibrary.requestPermission().finally(scan.startScan)}
                />
            )}
            <Button
                label={t('discovery.addManually')}
                variant="text"
                onPress={createSpotByTyping}
            />
        </>
    );

    return (
        <Screen header={header} footer={footer} footerVariant="plain" scrollable>
            {scan.status === 'accessRevoked' && <Banner message={t('discovery.access.revoked')} />}
            <EmptyState
                title={t(
                    isDenied
                        ? 'discovery.access.deniedTitle'
                        : 'discovery.access.undeterminedTitle',
                )}
                message={t(
                    isDenied
                        ? 'discovery.access.deniedMessage'
                        : 'discovery.access.undeterminedMessage',
                )}
                families={['cave', 'lake', 'heritage']}
                icon={isDenied ? 'lock' : undefined}
                style={styles.explanation}
            />
            <ListGroup>
                <ListItem icon="cellphone-lock" title={t('discovery.access.runsOnPhone')} />
                <ListItem icon="cloud-off-outline" title={t('discovery.access.noUpload')} />
                <ListItem icon="image-check-outline" title={t('discovery.access.partialAccess')} />
            </ListGroup>
        </Screen>
    );
}
