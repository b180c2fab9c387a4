import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MemoryDetail } from '../../domain/progress/memories';
import type { LocalDate } from '../../domain/types';
import { Badge, Card, Icon, SpotCover, Text } from '../ui';
import { useStyles } from './styles';
import { useMemoryText } from './useMemoryText';

interface MemoryCardProps {
    memory: MemoryDetail;
    today: LocalDate;
    /** Shows the image above the text instead of beside it. */
    isFeatured: boolean;
}

export function MemoryCard({ memory, today, isFeatured }: MemoryCardProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const { icon, iconTint, overline, title, message } = useMemoryText(memory, today);

    return (
        <Card
            padded={false}
            onPress={() => navigation.navigate('SpotDetail', { spotId: memory.spot.id })}
            style={!isFeatured && styles.compactCard}
        >
            <View style={isFeatured ? styles.featuredImage : styles.compactImage}>
                <SpotCover spot={memory.spot} style={StyleSheet.absoluteFill} />
                {!memory.seen && <Badge variant="highlight" label={t('memories.new')} />}
            </View>
            <View style={isFeatured ? styles.featuredBody : styles.compactBody}>
                <View style={styles.overline}>
                    <Icon name={icon} size={16} tint={iconTint} />
                    <Text variant="caption" color="textSecondary" style={styles.flexible}>
                        {overline}
                    </Text>
                </View>
                <Text variant={isFeatured ? 'headline' : 'title'} numberOfLines={2}>
                    {title}
                </Text>
                <Text
                    variant={isFeatured ? 'body' : 'caption'}
                    color="textSecondary"
                    numberOfLines={3}
                    style={styles.message}
                >
                    {message}
                </Text>
            </View>
        </Card>
    );
}
