import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getActivity } from '../../domain/catalog';
import type { YearReview } from '../../domain/share/yearReview';
import { useFormatters } from '../../locales/useFormatters';
import { useDependencies } from '../../providers/DependenciesProvider';
import { darkTheme } from '../../theme';
import { Icon } from '../ui';
import { useCardStyles } from './card.styles';
import { CardBrand, CardPicture, CardText } from './CardParts';

const STATISTIC_KEYS = ['outdoorDayCount', 'newSpotCount', 'visitCount'] as const;

function BestPhotos({ review }: { review: YearReview }): ReactElement {
    const styles = useCardStyles();
    const { documents } = useDependencies();
    const { familyId } = getActivity(review.topActivityIds[0]);
    const [mainUri = null, ...otherUris] = review.bestPhotoUris.map((path) =>
        documents.getUri(path),
    );
    return (
        <View style={styles.mosaic}>
            <View style={styles.mosaicMain}>
                <CardPicture key={mainUri} uri={mainUri} familyId={familyId} />
            </View>
            {otherUris.length > 0 && (
                <View style={styles.mosaicColumn}>
                    {otherUris.map((uri) => (
                        <CardPicture key={uri} uri={uri} familyId={familyId} />
                    ))}
                </View>
            )}
        </View>
    );
}

export function YearShareCard({ review }: { review: YearReview }): ReactElement {
    const styles = useCardStyles();
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();

    return (
        <View style={styles.yearCard}>
            <BestPhotos review={review} />
            <View style={[styles.caption, styles.yearCaption]}>
                <View>
                    <View style={styles.row}>
                        <CardText variant="label" color="onInverseSurface" style={styles.fill}>
                            {t('share.year.heading')}
                        </CardText>
                        <CardBrand inverse />
                    </View>
                    <CardText variant="display" color="highlight" style={styles.year}>
                        {review.year}
                    </CardText>
                </View>
                <View style={styles.statistics}>
                    {STATISTIC_KEYS.map((key) => (
                        <View key={key} style={styles.statistic}>
                            <CardText variant="headline" color="onInverseSurface">
                                {formatNumber(review[key])}
                            </CardText>
                            <CardText variant="caption" color="inversePrimary">
                                {t(`share.year.${key}`, { count: review[key] })}
                            </CardText>
                        </View>
                    ))}
                </View>
                <View style={styles.activities}>
                    {review.topActivityIds
                        .map(getActivity)
                        .map(({ id, icon, familyId, nameKey }) => (
                            <View key={id} style={styles.row}>
                                <Icon
                                    name={icon}
                                    size={18}
                                    tint={darkTheme.familyColors[familyId]}
                                />
                                <CardText variant="caption" color="onInverseSurface">
                                    {t(nameKey)}
                                </CardText>
                            </View>
                        ))}
                </View>
            </View>
        </View>
    );
}
