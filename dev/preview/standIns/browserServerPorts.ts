import axios, { type AxiosAdapter } from 'axios';

import { eventSocket } from '../../../app/src/adapters/eventSocket.adapter';
import type { AppDependencies } from '../../../app/src/ports/AppDependencies';
import type { KeyValueStore } from '../../../app/src/ports/KeyValueStore';
import type { FakeDisk } from '../../fakes/FakeDisk';
import { FakeFileTransfer } from '../../fakes/FakeFileTransfer';
import type { FakeNetworkMonitor } from '../../fakes/FakeNetworkMonitor';
import { FakeTokenStore } from '../../fakes/FakeTokenStore';

/** Connects the preview to the real server, except in the panel's airplane mode. */
export function createBrowserServerPorts(
    disk: FakeDisk,
    network: FakeNetworkMonitor,
    storage: KeyValueStore,
): Pick<AppDependencies, 'httpAdapter' | 'fileTransfer' | 'eventSocket' | 'tokenStore'> {
    const httpAdapter: AxiosAdapter = async (config) => {
        if (!network.state.isOnline) {
            throw new Error('network.state.isOnline is false');
        }
        return axios.getAdapter('xhr')(config);
    };
    return {
        httpAdapter,
        fileTransfer: new FakeFileTransfer(disk, httpAdapter),
        eventSocket,
        tokenStore: new FakeTokenStore(storage),
    };
}
