import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { MAX_MEDIA_PER_SPOT, MAX_VIDEO_DURATION_S } from '../../domain/validation';
import { useAppTheme } from '../../theme';
import { FieldError, FieldLabel, Icon, PressableScale, ProgressBar, Text, TextLink } from '../ui';
import { getMediaLabel, getPendingLabel } from './mediaLabel';
import { MediaThumbnail } from './MediaThumbnail';
import { RejectionBanner } from './RejectionBanner';
import { useStyles } from './styles';
import type { Attachments } from './useAttachments';

interface MediaFieldProps {
    attachments: Attachments;
}

function MediaGrid({ attachments }: MediaFieldProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();
    const { files } = attachments;

    return (
        <View style={styles.grid}>
            {attachments.freeSlotCount > 0 && (
                <View style={styles.cell}>
                    <PressableScale
                        aria-label={t('media.add')}
                        onPress={attachments.pickSources}
                        style={[styles.tile, styles.addTile]}
                    >
                        <Icon name="camera-plus-outline" color="link" />
                        <Text variant="caption" color="link" numberOfLines={1} adjustsFontSizeToFit>
                            {t('media.addShort')}
                        </Text>
                    </PressableScale>
                </View>
            )}
            {files.map((file, index) => (
                <View key={file.id} style={styles.cell}>
                    <MediaThumbnail file={file} showDuration />
                    <PressableScale
                        aria-label={t('media.removeItem', { item: getMediaLabel(t, files, index) })}
                        onPress={() => attachments.removeFile(file.id)}
                        style={styles.removeButton}
                    >
                        <View style={styles.overlayIcon}>
                            <Icon name="close" size={16} color="onImage" />
                        </View>
                    </PressableScale>
                </View>
            ))}
            {attachments.isPending && (
                <View style={styles.cell}>
                    <View style={styles.tile}>
                        <ActivityIndicator aria-hidden color={theme.colors.link} />
                    </View>
                </View>
            )}
        </View>
    );
}

export function MediaField({ attachments }: MediaFieldProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { files, isPending, copyProgress, freeSlotCount, rejections } = attachments;
    const hint =
        files.length > 0
            ? t('media.freeSlots', { freeSlotCount })
            : t('media.videoLimit', { minutes: MAX_VIDEO_DURATION_S / 60 });

    // The messages precede the grid, which can be 13 rows long.
    return (
        <View style={styles.field}>
            <FieldLabel label={t('media.label')} hint={freeSlotCount > 0 ? hint : undefined} />
            {isPending && (
                <View style={styles.progress}>
                    <ProgressBar
                        progress={
                            copyProgress ? (copyProgress.position - 1) / copyProgress.total : 0
                        }
                        label={getPendingLabel(t, copyProgress)}
                        style={styles.progressBar}
                    />
                    <TextLink label={t('media.stopCopying')} onPress={attachments.cancelPending} />
                </View>
            )}
            {attachments.hasPickFailed && <FieldError message={t('media.pickFailed')} />}
            {rejections.length > 0 && <RejectionBanner rejections={rejections} />}
            {freeSlotCount === 0 && !isPending && (
                <Text variant="caption" color="textSecondary">
                    {t('media.full', { limit: MAX_MEDIA_PER_SPOT })}
                </Text>
            )}
            <MediaGrid attachments={attachments} />
        </View>
    );
}
