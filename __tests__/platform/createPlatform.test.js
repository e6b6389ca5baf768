import { nativeModules } from './support/nativeModules';
import { AppRegistry } from 'react-native';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createPlatform } from '../../src/platform/createPlatform';

const API_BASE_URL = 'https://api.wegwart.example';

/** Replaces each value by its type, keeping the nesting of plain objects. */
function describeShape(value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).map(([key, member]) => [key, describeShape(member)]))
    : typeof value;
}

function createBothPlatforms() {
  const fake = createFakePlatform({
    device: createFakeDevice(),
    apiBaseUrl: API_BASE_URL,
    storage: createFakeStorage(),
  });
  return { fake, real: createPlatform({ apiBaseUrl: API_BASE_URL, buildConfig: fake.buildConfig }) };
}

afterEach(() => {
  jest.restoreAllMocks();
});

beforeEach(() => {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
});

it('has the same shape as the fake platform', () => {
  const { real, fake } = createBothPlatforms();

  // axios takes an adapter as a name or as a function.
  expect(describeShape(real)).toEqual({ ...describeShape(fake), httpAdapter: 'string' });
});

it('creates a push service with the same shape as the fake one', () => {
  const { real, fake } = createBothPlatforms();

  expect(describeShape(real.createPushService({ apiBaseUrl: API_BASE_URL }))).toEqual(
    describeShape(fake.createPushService()),
  );
});

it('reports the map as unavailable in a build without a Maps key', () => {
  nativeModules.NativeBuildInfo.hasMapsKey.mockReturnValueOnce(false);

  expect(createBothPlatforms().real.map.isAvailable).toBe(false);
});

it("finishes Android's headless geofence task only after its listeners", async () => {
  const { geofences } = createBothPlatforms().real;
  const [taskName, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  geofences.subscribe(async () => 'delivered');

  expect([taskName, await getTask()()]).toEqual(['GeofenceEntry', ['delivered']]);
});
