import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useStyles } from './ScreenHeader.styles';
import { Text } from './Text';
import type { StyleProps } from './types';

/** Screen width per title character below which the display variant would wrap. */
const MIN_WIDTH_PER_CHARACTER = 25;

interface ScreenHeaderProps extends StyleProps {
    title?: string;
    onBack?: () => void;
    onClose?: () => void;
    /** Rendered after the title, usually `IconButton`s. */
    children?: ReactNode;
}

export function ScreenHeader({
    title = '',
    onBack,
    onClose,
    children,
    style,
}: ScreenHeaderProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { width } = useSafeAreaFrame();
    const { fontScale } = useWindowDimensions();
    const variant =
        title.length * fontScale * MIN_WIDTH_PER_CHARACTER > width ? 'headline' : 'display';

    return (
        <View style={[styles.header, style]}>
            {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
            {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
            <View style={styles.title}>
                {title !== '' && (
                    <Text role="heading" variant={variant} numberOfLines={2}>
                        {title}
                    </Text>
                )}
            </View>
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    );
}
