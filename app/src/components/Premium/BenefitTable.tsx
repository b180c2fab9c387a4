import type { TFunction } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createLayerCatalog } from '../../domain/map/mapLayers';
import { canUseLayer, FREE_MAX_WORLD_TIER, FREE_SPOT_LIMIT } from '../../domain/premium';
import { WORLD_TIERS } from '../../domain/types';
import { Card, Divider, Icon, type IconName, Text } from '../ui';
import { useStyles } from './BenefitTable.styles';

interface Benefit {
    icon: IconName;
    name: string;
    /** Absent for a feature that only Premium has. */
    values?: { free: string; premium: string };
}

/** The value columns have fixed widths, so enlarged text shrinks instead of breaking a word. */
const FITTED_TEXT_PROPS = {
    align: 'center',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
} as const;

function listBenefits(t: TFunction): Benefit[] {
    const freeLayerCount = createLayerCatalog({}).layers.filter((layer) =>
        canUseLayer(layer, false),
    ).length;
    return [
        {
            icon: 'map-marker-multiple',
            name: t('premium.benefits.spots'),
            values: { free: String(FREE_SPOT_LIMIT), premium: t('premium.benefits.unlimited') },
        },
        {
            icon: 'layers',
            name: t('premium.benefits.maps'),
            values: { free: String(freeLayerCount), premium: t('premium.benefits.allMaps') },
        },
        {
            icon: 'forest',
            name: t('premium.benefits.worldTiers'),
            values: {
                free: String(FREE_MAX_WORLD_TIER),
                premium: t('premium.benefits.allTiers', { tierCount: WORLD_TIERS.length }),
            },
        },
        {
            icon: 'calendar-heart',
            name: t('premium.benefits.memories'),
            values: { free: t('premium.benefits.basic'), premium: t('premium.benefits.all') },
        },
        { icon: 'trophy', name: t('premium.benefits.trophies') },
        { icon: 'cloud-upload', name: t('premium.benefits.backup') },
    ];
}

function BenefitRow({ icon, name, values }: Benefit): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const accessibleName = t('premium.benefits.rowLabel', {
        name,
        free: values?.free ?? t('premium.benefits.notIncluded'),
        premium: values?.premium ?? t('premium.benefits.included'),
    });
    return (
        <View accessible role="group" aria-label={accessibleName} style={styles.row}>
            <Icon name={icon} size={20} color="primary" />
            <Text variant="bodyMedium" style={styles.name}>
                {name}
            </Text>
            <Text
                variant="caption"
                color="textSecondary"
                style={styles.freeColumn}
                {...FITTED_TEXT_PROPS}
            >
                {values?.free ?? '–'}
            </Text>
            <View style={styles.premiumColumn}>
                {values ? (
                    <Text variant="label" color="link" {...FITTED_TEXT_PROPS}>
                        {values.premium}
                    </Text>
                ) : (
                    <Icon name="check-circle" size={20} color="link" />
                )}
            </View>
        </View>
    );
}

export function BenefitTable(): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    return (
        <Card padded={false} style={styles.card}>
            <View aria-hidden style={[styles.row, styles.headerRow]}>
                <Text
                    variant="caption"
                    color="textSecondary"
                    style={styles.freeColumn}
                    {...FITTED_TEXT_PROPS}
                >
                    {t('premium.benefits.free')}
                </Text>
                <View style={styles.premiumColumn}>
                    <Text variant="label" color="link" {...FITTED_TEXT_PROPS}>
                        {t('common.premium')}
                    </Text>
                </View>
            </View>
            {listBenefits(t).map((benefit) => (
                <Fragment key={benefit.icon}>
                    <Divider />
                    <BenefitRow {...benefit} />
                </Fragment>
            ))}
        </Card>
    );
}
