import { isAnyOf } from '@reduxjs/toolkit';

import { clearIndexWithoutAccess } from '../services/photoScan.service';
import { appForegrounded, appLaunched } from './lifecycle.events';
import type { StartListening } from './types';

export function registerDiscoveryListeners(startListening: StartListening): void {
    startListening({
        matcher: isAnyOf(appLaunched, appForegrounded),
        effect: (_action, { extra: context }) => clearIndexWithoutAccess(context),
    });
}
