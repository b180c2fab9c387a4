import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canSeeMemory } from '../../domain/premium';
import { MEMORY_KINDS } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/selectors';
import { Card, IconTile, ListItem } from '../ui';

/** Describes the memory kinds that the free tier lacks. */
export function PremiumMemoriesCard(): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isPremium = useAppSelector(selectIsPremium);
    if (MEMORY_KINDS.every((kind) => canSeeMemory(kind, isPremium))) {
        return null;
    }
    return (
        <Card padded={false}>
            <ListItem
                title={t('memories.premium.title')}
                subtitle={t('memories.premium.message')}
                leading={<IconTile icon="crown" variant="highlight" />}
                onPress={() => navigation.navigate('Premium', { reason: 'memories' })}
            />
        </Card>
    );
}
