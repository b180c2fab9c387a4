import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ActivityId, type FamilyId, getActivity, getFamily } from '../../domain/catalog';
import { formatCoordinates } from '../../domain/coordinates';
import type { Coordinates } from '../../domain/types';
import { type TextVariant, useAppTheme } from '../../theme';
import { MiniMap } from '../MiniMap/MiniMap';
import { Icon, Rating } from '../ui';
import { useCardStyles } from './card.styles';
import { useMarkLoaded } from './cardLoading';
import { CardBrand, CardPicture, CardText } from './CardParts';

const MAX_DISPLAY_TITLE_LENGTH = 18;
const MAX_HEADLINE_TITLE_LENGTH = 46;

function getTitleVariant(title: string): TextVariant {
    if (title.length <= MAX_DISPLAY_TITLE_LENGTH) {
        return 'display';
    }
    return title.length <= MAX_HEADLINE_TITLE_LENGTH ? 'headline' : 'title';
}

function LocationInset({
    position,
    familyId,
}: {
    position: Coordinates;
    familyId: FamilyId;
}): ReactElement {
    const styles = useCardStyles();
    const markLoaded = useMarkLoaded();
    return (
        <View style={styles.mapInset}>
            <View style={styles.map}>
                <MiniMap
                    position={position}
                    familyId={familyId}
                    width={172}
                    height={120}
                    onLoad={markLoaded}
                />
            </View>
            <CardText variant="labelSmall">{formatCoordinates(position)}</CardText>
        </View>
    );
}

interface SpotShareCardProps {
    title: string;
    activityId: ActivityId;
    rating: number | null;
    photoUri: string | null;
    /** `null` unless the user includes the location, so that the card cannot draw it. */
    position: Coordinates | null;
}

export function SpotShareCard({
    title,
    activityId,
    rating,
    photoUri,
    position,
}: SpotShareCardProps): ReactElement {
    const styles = useCardStyles();
    const { familyColors } = useAppTheme();
    const { t } = useTranslation();
    const { familyId, nameKey } = getActivity(activityId);

    return (
        <View style={styles.spotCard}>
            <View style={styles.fill}>
                <CardPicture key={photoUri} uri={photoUri} familyId={familyId} />
                {position && <LocationInset position={position} familyId={familyId} />}
            </View>
            <View style={styles.caption}>
                <View style={styles.row}>
                    <Icon name={getFamily(familyId).icon} size={16} tint={familyColors[familyId]} />
                    <CardText variant="caption" color="textSecondary" style={styles.fill}>
                        {t(nameKey)}
                    </CardText>
                </View>
                <CardText variant={getTitleVariant(title)}>{title}</CardText>
                <View style={styles.row}>
                    {rating ? <Rating value={rating} size={22} /> : null}
                    <CardBrand />
                </View>
            </View>
        </View>
    );
}
