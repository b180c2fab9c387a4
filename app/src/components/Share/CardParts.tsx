import { Image } from 'expo-image';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FamilyId } from '../../domain/catalog';
import { useAppTheme } from '../../theme';
import { FamilyCover, Logo, Text } from '../ui';
import { useCardStyles } from './card.styles';
import { useMarkLoaded } from './cardLoading';

/** A card is an image of fixed size, so its text ignores the system's font scale. */
export function CardText(props: ComponentProps<typeof Text>): ReactElement {
    return <Text allowFontScaling={false} {...props} />;
}

interface CardPictureProps {
    uri: string | null;
    /** The cover that replaces an absent or unreadable picture. */
    familyId: FamilyId;
}

/** Fills its parent. Give it `uri` as its key when `uri` can change. */
export function CardPicture({ uri, familyId }: CardPictureProps): ReactElement {
    const styles = useCardStyles();
    const markLoaded = useMarkLoaded();
    const [hasFailed, setHasFailed] = useState(false);

    if (uri === null || hasFailed) {
        return (
            <FamilyCover
                familyId={familyId}
                style={styles.fill}
                onLoad={markLoaded}
                onError={markLoaded}
            />
        );
    }
    return (
        <Image
            accessibilityLabel=""
            source={{ uri }}
            cachePolicy="none"
            style={styles.fill}
            onLoad={markLoaded}
            onError={() => setHasFailed(true)}
        />
    );
}

export function CardBrand({ inverse = false }: { inverse?: boolean }): ReactElement {
    const styles = useCardStyles();
    const { colors } = useAppTheme();
    const { t } = useTranslation();
    return (
        <View style={[styles.row, styles.brand]}>
            {inverse ? (
                <Logo
                    size={22}
                    pinColor={colors.inversePrimary}
                    fernColor={colors.inverseSurfaceVariant}
                />
            ) : (
                <Logo size={22} />
            )}
            <CardText variant="label" color={inverse ? 'onImage' : 'primary'}>
                {t('common.appName')}
            </CardText>
        </View>
    );
}
