import 'react-native-get-random-values';
import './global.css';
import { useLayoutEffect } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { runBackgroundSync } from './src/features/inbox';
import { reportLaunch } from './src/shared/infrastructure/links';
import {
  createNativeServices,
  registerBackgroundHandlers,
} from './src/shared/infrastructure/nativeServices';
import { installLogger } from './src/shared/logging/logError';

// Babel inlines the variable when the bundle is built.
const services = createNativeServices(process.env.KINGPOST_SERVER_URL);
installLogger(services.logger);

function Root({ launchUrl }) {
  useLayoutEffect(() => void reportLaunch(launchUrl), [launchUrl]);
  return <App services={services} />;
}

registerBackgroundHandlers(() => runBackgroundSync(services));
AppRegistry.registerComponent(appName, () => Root);
