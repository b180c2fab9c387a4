import { registerRootComponent } from 'expo';

import { readAppConfig } from './src/adapters/config.adapter';
import { createDeviceDependencies } from './src/adapters/deviceDependencies';
import { App } from './src/App';

const dependencies = createDeviceDependencies(readAppConfig());

registerRootComponent(() => <App dependencies={dependencies} />);
