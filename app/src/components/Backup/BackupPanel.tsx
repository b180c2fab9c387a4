import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { backupCancelled, selectBackup } from '../../store/backup.slice';
import { selectIsOnline } from '../../store/device.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner, Button } from '../ui';
import { BackupStatus } from './BackupStatus';
import { ConflictSheet } from './ConflictSheet';
import { PanelHeader } from './PanelHeader';
import { RestoreButton } from './RestoreButton';
import { useStyles } from './styles';
import { TransferStatusBar } from './TransferStatusBar';
import { useBackupTexts } from './useBackupTexts';
import { useManualBackup } from './useManualBackup';

function RunningBackup(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { transferStatus } = useAppSelector(selectBackup);
    return (
        <>
            <PanelHeader
                icon="cloud-upload"
                title={t('backup.status.running')}
                subtitle={t('backup.status.keepOpen')}
            />
            <TransferStatusBar status={transferStatus} />
            <Button
                size="small"
                variant="outlined"
                label={t('common.cancel')}
                onPress={() => dispatch(backupCancelled())}
            />
        </>
    );
}

interface IdleBackupProps {
    onBackUp: () => void;
    onReviewConflict: () => void;
}

function IdleBackup({ onBackUp, onReviewConflict }: IdleBackupProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { describeError } = useBackupTexts();
    const { error, conflict } = useAppSelector(selectBackup);
    const isOnline = useAppSelector(selectIsOnline);
    return (
        <>
            <BackupStatus />
            {!isOnline && <Banner icon="wifi-off" message={t('backup.offline')} />}
            {isOnline && error !== null && (
                <Banner variant="error" title={t('backup.failed')} message={describeError(error)} />
            )}
            {isOnline && conflict && (
                <Banner
                    message={t('backup.conflict.notice')}
                    action={{ label: t('backup.conflict.review'), onPress: onReviewConflict }}
                />
            )}
            <View style={styles.actions}>
                <Button
                    size="small"
                    icon="cloud-upload-outline"
                    label={t('backup.backUpNow')}
                    disabled={!isOnline}
                    onPress={onBackUp}
                    style={styles.action}
                />
                <RestoreButton disabled={!isOnline} />
            </View>
        </>
    );
}

export function BackupPanel(): ReactElement {
    const styles = useStyles();
    const { isRunning, conflict } = useAppSelector(selectBackup);
    const [isConflictOpen, setIsConflictOpen] = useState(false);
    const runBackup = useManualBackup(() => setIsConflictOpen(true));
    return (
        <>
            <View style={styles.panel}>
                {isRunning ? (
                    <RunningBackup />
                ) : (
                    <IdleBackup
                        onBackUp={() => runBackup()}
                        onReviewConflict={() => setIsConflictOpen(true)}
                    />
                )}
            </View>
            <ConflictSheet
                conflict={isConflictOpen ? conflict : null}
                onReplace={runBackup}
                onClose={() => setIsConflictOpen(false)}
            />
        </>
    );
}
