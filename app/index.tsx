import { registerRootComponent } from 'expo';

import { readAppConfig } from './src/adapters/config.adapter';
import { startCrashReports } from './src/adapters/crashReports.adapter';
import { createDeviceDependencies } from './src/adapters/deviceDependencies';
import { readAccountEntitlement } from './src/api/account.api';
import { App } from './src/App';
import { AccountBillingService } from './src/services/accountBilling.service';

const config = readAppConfig();
startCrashReports(config);

const device = createDeviceDependencies(config);
const billing = new AccountBillingService(() => readAccountEntitlement(device));
const dependencies = { ...device, billing };

registerRootComponent(() => <App dependencies={dependencies} />);
