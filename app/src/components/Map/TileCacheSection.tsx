import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TILE_CACHE_LIMIT_BYTES } from '../../domain/tileCachePolicy';
import { useFormatters } from '../../locales/useFormatters';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useGetTileCacheByteCountQuery } from '../../store/map.queries';
import { Card, Dialog, ListItem, SectionHeader, useSnackbar } from '../ui';

/** The Settings section with the size of the tile cache and its clear button. */
export function TileCacheSection(): ReactElement {
    const { t } = useTranslation();
    const { formatByteCount } = useFormatters();
    const { tileCache } = useDependencies();
    const { showSnackbar } = useSnackbar();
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
        setIsConfirming(false);
        try {
            await tileCache.clear();
            showSnackbar({ variant: 'success', message: t('map.cache.cleared') });
        } catch {
            showSnackbar({ variant: 'error', message: t('map.cache.clearFailed') });
        }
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
            <Dialog
                visible={isConfirming}
                title={t('map.cache.confirmTitle')}
                message={t('map.cache.confirmMessage')}
                confirmLabel={t('map.cache.clear')}
                destructive
                onConfirm={() => void clearCache()}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
