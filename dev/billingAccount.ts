import { readAccountEntitlement } from '../app/src/api/account.api';
import { type ApiPorts, sendAuthorizedRequest } from '../app/src/api/client';
import type { BillingAccount } from './FakeBilling';

/** Connects FakeBilling to the route that only the server's development entry mounts. */
export function createBillingAccount(ports: ApiPorts): BillingAccount {
    return {
        readEntitlement: () => readAccountEntitlement(ports),
        async writeEntitlement(entitlement) {
            if ((await ports.tokenStore.readToken()) === null) {
                return false;
            }
            await sendAuthorizedRequest(ports, {
                method: 'PUT',
                path: '/dev/entitlement',
                data: entitlement,
            });
            return true;
        },
    };
}
