import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
    isUnlocked,
    selectPreviewTrophies,
    type TrophyId,
    type TrophyStatus,
} from '../../domain/progress/trophies';
import { TrophySheet } from '../Trophies/TrophySheet';
import { CompactTrophyTile } from '../Trophies/TrophyTile';
import { useColumnCount } from '../Trophies/useColumnCount';
import { Card, SectionHeader } from '../ui';
import { useStyles } from './styles';

/** Fits the longest word of a trophy name. */
const MIN_TILE_WIDTH = 89;

/** Two rows of `trophies`: the newest unlocked ones, then those closest to unlocking. */
export function TrophyPreview({ trophies }: { trophies: TrophyStatus[] }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const columnCount = useColumnCount(MIN_TILE_WIDTH);
    const [selectedId, setSelectedId] = useState<TrophyId | null>(null);
    const previewTrophies = selectPreviewTrophies(trophies, 2 * columnCount);
    const rows = [previewTrophies.slice(0, columnCount), previewTrophies.slice(columnCount)];

    return (
        <>
            <SectionHeader
                title={t('trophies.title')}
                detail={t('trophies.unlockedOfTotal', {
                    unlockedCount: trophies.filter(isUnlocked).length,
                    totalCount: trophies.length,
                })}
                onPressDetail={() => navigation.navigate('Trophies')}
            />
            <Card padded={false} style={styles.trophyGrid}>
                {rows.map((row, rowIndex) => (
                    <View key={rowIndex} style={styles.trophyRow}>
                        {row.map((trophy) => (
                            <CompactTrophyTile
                                key={trophy.id}
                                trophy={trophy}
                                onSelect={setSelectedId}
                            />
                        ))}
                    </View>
                ))}
            </Card>
            <TrophySheet
                trophy={trophies.find((trophy) => trophy.id === selectedId)}
                onClose={() => setSelectedId(null)}
            />
        </>
    );
}
