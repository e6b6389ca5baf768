import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { buildSettings } from './src/platform/buildSettings';
import { createPlatform } from './src/platform/createPlatform';
import { startPartnerAlertDelivery } from './src/services/partnerAlertDelivery';

if (buildSettings.apiBaseUrl === null) {
  throw new Error(
    'API_BASE_URL is not set. Copy .env.example to .env, or start Metro with `npm run start:dev`.',
  );
}

const platform = createPlatform(buildSettings);
startPartnerAlertDelivery(platform);

function PhoneApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
