import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BackupConflict } from '../../services/backup.service';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings.slice';
import { useOpenCloudRestore } from '../CloudRestore/useOpenCloudRestore';
import { CountComparison } from '../Restore/CountComparison';
import { BottomSheet, Button, Footnote, ListGroup, ListItem } from '../ui';
import { useStyles } from './styles';
import { useBackupTexts } from './useBackupTexts';

interface ConflictSheetProps {
    /** The sheet is closed while this is `null`. */
    conflict: BackupConflict | null;
    onReplace: (replacedEtag: string) => void;
    onClose: () => void;
}

/** Compares the phone's journal with a different one in the account, and lets the user choose. */
export function ConflictSheet({
    conflict,
    onReplace,
    onClose,
}: ConflictSheetProps): ReactElement | null {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatInstant } = useBackupTexts();
    const openCloudRestore = useOpenCloudRestore();
    const { journalChangedAt, lastBackupAt } = useAppSelector(selectSettings);

    // The last conflict stays rendered during the closing animation.
    const [displayedConflict, setDisplayedConflict] = useState(conflict);
    if (conflict && conflict !== displayedConflict) {
        setDisplayedConflict(conflict);
    }
    if (!displayedConflict) {
        return null;
    }
    const { cloudSnapshot, currentCounts } = displayedConflict;
    const phoneInstant = journalChangedAt ?? lastBackupAt;

    function chooseRestore(): void {
        onClose();
        openCloudRestore();
    }

    function chooseReplace(): void {
        onClose();
        onReplace(cloudSnapshot.etag);
    }

    return (
        <BottomSheet
            visible={conflict !== null}
            title={t('backup.conflict.title')}
            onClose={onClose}
        >
            <View style={styles.sheetSection}>
                <CountComparison
                    source="backup"
                    currentCounts={currentCounts}
                    incomingCounts={cloudSnapshot}
                />
                <ListGroup variant="muted">
                    {phoneInstant !== null && (
                        <ListItem
                            icon="cellphone"
                            overline={t(
                                journalChangedAt === null
                                    ? 'backup.conflict.phoneUnchanged'
                                    : 'backup.conflict.phoneDate',
                            )}
                            title={formatInstant(phoneInstant)}
                        />
                    )}
                    <ListItem
                        icon="cloud-outline"
                        overline={t('backup.conflict.cloudDate')}
                        title={formatInstant(cloudSnapshot.createdAt)}
                    />
                </ListGroup>
            </View>
            <View style={styles.sheetSection}>
                <Button
                    icon="cloud-download-outline"
                    label={t('backup.conflict.restore')}
                    onPress={chooseRestore}
                />
                <Button
                    variant="outlined"
                    icon="cloud-upload-outline"
                    label={t('backup.conflict.replace')}
                    onPress={chooseReplace}
                />
            </View>
            <Footnote text={t('backup.retention')} />
        </BottomSheet>
    );
}
