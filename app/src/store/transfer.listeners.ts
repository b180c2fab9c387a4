import { discardRestore } from '../services/restore.service';
import { deleteTransferFiles } from '../services/transferFiles';
import { appLaunched } from './lifecycle.events';
import type { StartListening } from './types';

export function registerTransferListeners(startListening: StartListening): void {
    startListening({
        actionCreator: appLaunched,
        effect: async (_action, { extra: context }) => {
            await Promise.all([deleteTransferFiles(context), discardRestore(context)]);
        },
    });
}
