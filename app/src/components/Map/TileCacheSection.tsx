import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TILE_CACHE_LIMIT_BYTES } from '../../domain/map/tileCachePolicy';
import { useFormatters } from '../../locales/useFormatters';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useGetTileCacheByteCountQuery } from '../../store/map.queries';
import { Card, DeletionDialog, ListItem, SectionHeader } from '../ui';

/** The Settings section with the size of the tile cache and its clear button. */
export function TileCacheSection(): ReactElement {
    const { t } = useTranslation();
    const { formatByteCount } = useFormatters();
    const { tileCache } = useDependencies();
    const { data: byteCount, isError, refetch } = useGetTileCacheByteCountQuery();
    const [isConfirming, setIsConfirming] = useState(false);
    const isEmpty = byteCount === 0;

    function describeUsage(): string {
        if (byteCount === undefined) {
            return t(isError ? 'map.cache.sizeUnknown' : 'common.loading');
        }
        return isEmpty
            ? t('map.cache.empty')
            : t('map.cache.usage', {
                  size: formatByteCount(byteCount),
                  limit: formatByteCount(TILE_CACHE_LIMIT_BYTES),
              });
    }

    async function clearCache(): Promise<void> {
        await tileCache.clear();
        await refetch();
    }

    return (
        <>
            <SectionHeader size="small" title={t('map.cache.section')} />
            <Card padded={false}>
                <ListItem
                    icon="map-outline"
                    title={t('map.cache.title')}
                    subtitle={describeUsage()}
                    actionLabel={isEmpty ? undefined : t('map.cache.clear')}
                    onPress={isEmpty ? undefined : () => setIsConfirming(true)}
                />
            </Card>
            <DeletionDialog
                visible={isConfirming}
                title={t('map.cache.confirmTitle')}
                message={t('map.cache.confirmMessage')}
                confirmLabel={t('map.cache.clear')}
                onDelete={clearCache}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
