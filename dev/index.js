// The phone's dev entry, served by `npm run start:dev`: the real adapters, a fake push service and test logins.
import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { buildSettings } from '../src/platform/buildSettings';
import { createPlatform } from '../src/platform/createPlatform';
import { startPartnerAlertDelivery } from '../src/services/partnerAlertDelivery';
import { createFakeDevice } from './fakes/fakeDevice';
import { createFakePushService } from './fakes/fakePushService';
import PhoneDevMenu from './PhoneDevMenu';

// On Android, `adb reverse tcp:3000 tcp:3000` makes this address reach the development machine.
const DEV_SERVER_URL = 'http://localhost:3000';

const pushDevice = createFakeDevice({ pushSource: 'scripted' });
const platform = {
  ...createPlatform({ ...buildSettings, apiBaseUrl: buildSettings.apiBaseUrl ?? DEV_SERVER_URL }),
  createPushService: () => createFakePushService(pushDevice),
};
startPartnerAlertDelivery(platform);

function DevPhoneApp() {
  return (
    <App platform={platform}>
      <PhoneDevMenu pushDevice={pushDevice} />
    </App>
  );
}

AppRegistry.registerComponent(appName, () => DevPhoneApp);
