import { PRUNED_CACHE_BYTES, VIEWPORTS_PER_PRUNING } from '../domain/map/tileCachePolicy';
import { appLaunched } from './lifecycle.events';
import { viewportDisplayed } from './map.events';
import type { StartListening } from './types';

export function registerMapListeners(startListening: StartListening): void {
    let viewportCount = 0;

    startListening({
        actionCreator: appLaunched,
        effect: (_action, { extra: { tileCache } }) => tileCache.prune(PRUNED_CACHE_BYTES),
    });
    startListening({
        actionCreator: viewportDisplayed,
        effect: async (_action, { extra: { tileCache } }) => {
            viewportCount += 1;
            if (viewportCount % VIEWPORTS_PER_PRUNING === 0) {
                await tileCache.prune(PRUNED_CACHE_BYTES);
            }
        },
    });
}
