import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { readAppConfig } from '../app/src/adapters/config.adapter';
import { createDeviceDependencies } from '../app/src/adapters/deviceDependencies';
import { App } from '../app/src/App';
import { createBillingAccount } from './billingAccount';
import { FakeBilling } from './FakeBilling';

const API_PORT = 8000;

// The development server runs on the same computer as Metro.
const [metroHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');

const device = createDeviceDependencies({
    ...readAppConfig(),
    apiUrl: `http://${metroHost}:${API_PORT}`,
});
const billing = new FakeBilling(device.clock, device.keyValueStore, createBillingAccount(device));
const dependencies = { ...device, billing };

void registerDevMenuItems([
    { name: 'Grant Premium', callback: () => void billing.grantPremium() },
    { name: 'Lapse Premium', callback: () => void billing.lapsePremium() },
]);
registerRootComponent(() => <App dependencies={dependencies} />);
