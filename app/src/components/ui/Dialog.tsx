import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { useStyles } from './Dialog.styles';
import { Overlay } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';
import { Text } from './Text';

interface DialogProps {
    visible: boolean;
    onClose: () => void;
    title: string;
    message?: string;
    confirmLabel?: string;
    /** Adds the confirm button. The dialog stays open until `visible` becomes false. */
    onConfirm?: () => void;
    cancelLabel?: string;
    destructive?: boolean;
    /** Shows a spinner in the confirm button and blocks closing. */
    loading?: boolean;
    children?: ReactNode;
}

export function Dialog({
    visible,
    onClose,
    title,
    message,
    confirmLabel,
    onConfirm,
    cancelLabel,
    destructive = false,
    loading = false,
    children,
}: DialogProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();

    function requestClose(): void {
        if (!loading) {
            onClose();
        }
    }

    return (
        <Overlay visible={visible} onClose={requestClose} label={title} placement="center">
            <View style={[styles.dialog, { marginBottom: insets.bottom }]}>
                <OverlayScrollView style={styles.content}>
                    <Text role="heading" variant="title">
                        {title}
                    </Text>
                    {message ? <Text color="textSecondary">{message}</Text> : null}
                    {children}
                    <View style={styles.actions}>
                        <Button
                            variant="outlined"
                            label={cancelLabel ?? t(onConfirm ? 'common.cancel' : 'common.close')}
                            disabled={loading}
                            onPress={onClose}
                            style={styles.action}
                        />
                        {onConfirm && (
                            <Button
                                variant={destructive ? 'destructive' : 'filled'}
                                label={confirmLabel ?? t('common.ok')}
                                loading={loading}
                                onPress={onConfirm}
                                style={styles.action}
                            />
                        )}
                    </View>
                </OverlayScrollView>
            </View>
        </Overlay>
    );
}
