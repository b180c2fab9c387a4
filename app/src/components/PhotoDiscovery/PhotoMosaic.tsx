import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sampleEvenly } from '../../domain/sampling';
import { useFormatters } from '../../locales/useFormatters';
import { Text } from '../ui';
import { LibraryImage } from './LibraryImage';
import { useStyles } from './PhotoMosaic.styles';

const MAX_TILE_COUNT = 5;

/** One large photo beside up to four small ones. With fewer photos the tiles grow to fill it. */
export function PhotoMosaic({ assetIds }: { assetIds: readonly string[] }): ReactElement {
    const styles = useStyles();
    const { formatNumber } = useFormatters();
    const [largeId, ...smallIds] = sampleEvenly(assetIds, MAX_TILE_COUNT);
    const topRowLength = Math.floor(smallIds.length / 2);
    const rows = [smallIds.slice(0, topRowLength), smallIds.slice(topRowLength)].filter(
        (row) => row.length > 0,
    );
    // The overlay covers the last tile, so its count includes that photo.
    const overflowId = assetIds.length > MAX_TILE_COUNT ? smallIds.at(-1) : undefined;
    const overflowCount = assetIds.length - MAX_TILE_COUNT + 1;

    return (
        <View aria-hidden style={styles.mosaic}>
            <LibraryImage assetId={largeId} style={styles.tile} />
            {rows.length > 0 && (
                <View style={styles.grid}>
                    {rows.map((row, rowIndex) => (
                        <View key={rowIndex} style={styles.row}>
                            {row.map((assetId, columnIndex) => (
                                <View key={columnIndex} style={styles.tile}>
                                    <LibraryImage assetId={assetId} style={styles.tile} />
                                    {assetId === overflowId && (
                                        <View style={styles.overflow}>
                                            <Text
                                                variant="subtitle"
                                                color="onImage"
                                                numberOfLines={1}
                                                adjustsFontSizeToFit
                                            >{`+${formatNumber(overflowCount)}`}</Text>
                                        </View>
                                    )}
                                </View>
                            ))}
                        </View>
                    ))}
                </View>
            )}
        </View>
    );
}
