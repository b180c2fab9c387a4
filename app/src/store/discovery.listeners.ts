import { clearIndexWithoutAccess } from '../services/photoScan.service';
import { isAppOpened } from './lifecycle.events';
import type { StartListening } from './types';

export function registerDiscoveryListeners(startListening: StartListening): void {
    startListening({
        matcher: isAppOpened,
        effect: (_action, { extra: context }) => clearIndexWithoutAccess(context),
    });
}
