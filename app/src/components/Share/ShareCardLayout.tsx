import { ThemeProvider } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppDispatch } from '../../store/hooks';
import { shareCard } from '../../store/transfer.thunks';
import { lightTheme } from '../../theme';
import { useTransferTask } from '../Transfer/useTransferTask';
import { Banner, Button, Screen } from '../ui';
import { CARD_HEIGHT, CARD_WIDTH, useCardStyles } from './card.styles';
import { PendingCountContext } from './cardLoading';
import { useStyles } from './styles';

/** Keeps the first options in view below the preview. */
const MAX_SCREEN_HEIGHT_FRACTION = 0.535;

interface ShareCardLayoutProps {
    header: ReactNode;
    card: ReactNode;
    /** The card's options, below the preview. */
    children: ReactNode;
}

/** Previews `card` in the light theme, scaled to the screen, and shares exactly that view. */
export function ShareCardLayout({ header, card, children }: ShareCardLayoutProps): ReactElement {
    const styles = useStyles();
    const cardStyles = useCardStyles();
    const { t } = useTranslation();
    const screen = useSafeAreaFrame();
    const dispatch = useAppDispatch();
    const { progress, error, runTask } = useTransferTask();
    const cardRef = useRef<View>(null);
    const [pendingCount, setPendingCount] = useState(0);
    const scale = Math.min(
        (screen.width - 2 * lightTheme.spacing.lg) / CARD_WIDTH,
        (screen.height * MAX_SCREEN_HEIGHT_FRACTION) / CARD_HEIGHT,
    );

    async function captureAndShare(): Promise<void> {
        if (cardRef.current) {
            await dispatch(shareCard(cardRef.current));
        }
    }

    const footer = (
        <>
            {error !== null && <Banner variant="error" message={t('share.failed')} />}
            <Button
                icon="share-variant-outline"
                label={t('share.shareCard')}
                loading={progress !== null || pendingCount > 0}
                onPress={() => runTask(captureAndShare)}
            />
        </>
    );
    return (
        <Screen scrollable header={header} footer={footer} footerVariant="plain">
            <View role="figure" aria-label={t('share.preview')} style={styles.previewShadow}>
                <View
                    style={[
                        styles.previewClip,
                        { width: CARD_WIDTH * scale, height: CARD_HEIGHT * scale },
                    ]}
                >
                    <View style={{ transform: [{ scale }] }}>
                        <View ref={cardRef} collapsable={false} style={cardStyles.card}>
                            <ThemeProvider value={lightTheme}>
                                <PendingCountContext value={setPendingCount}>
                                    {card}
                                </PendingCountContext>
                            </ThemeProvider>
                        </View>
                    </View>
                </View>
            </View>
            {children}
        </Screen>
    );
}
