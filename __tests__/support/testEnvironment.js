import apiDocument from '../../.cache/openapi.json';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { startStandInApi } from '../../dev/fakes/standInApi';
import { createResponseChecker } from '../../server/tests/support/responseContract';
import { OCTAVIA, PROFILES } from './accounts';

const checkResponse = createResponseChecker(apiDocument);
const runningApis = [];
const contractErrors = [];

function recordContractError(response) {
  try {
    checkResponse(response);
  } catch (error) {
    contractErrors.push(error.message);
  }
}

afterEach(async () => {
  await Promise.all(runningApis.splice(0).map(api => api.close()));
  if (contractErrors.length > 0) {
    throw new Error(`Responses depart from the OpenAPI file:\n${contractErrors.splice(0).join('\n')}`);
  }
});

/**
 * A stand-in API and a fake phone, in English.
 *
 * @param options.role A key of PROFILES to start signed in; a guest without it.
 * @param options.responses Fixed 200 responses by route, such as `{ 'GET /fuel': { items: [] } }`.
 * @param options.device Changes to the fake device's default state.
 * @param options.storedState Slices as an earlier run stored them, such as `{ settings: { units: 'imperial' } }`.
 */
export async function createTestEnvironment({ role, responses = {}, device: deviceState, storedState } = {}) {
  const api = await startStandInApi({ onResponse: recordContractError });
  runningApis.push(api);
  const device = createFakeDevice({ languageCode: 'en', ...deviceState });
  const storage = createFakeStorage();
  const slices = { onboarding: { isCompleted: true }, ...storedState };

  if (role) {
    const profile = PROFILES[role];
    device.setState({ tokens: api.session.issueTokens() });
    slices.session = { accountEmail: profile.email };
    api.setResponse('GET /me', profile);
    api.setResponse('GET /me/vehicles', { items: profile.memberNumber ? [OCTAVIA] : [] });
  }
  Object.entries(responses).forEach(([route, body]) => api.setResponse(route, body));
  for (const [name, slice] of Object.entries(slices)) {
    // redux-persist serializes each value of a slice separately.
    const entries = Object.entries(slice).map(([key, value]) => [key, JSON.stringify(value)]);
    await storage.setItem(`wegwart:${name}`, JSON.stringify(Object.fromEntries(entries)));
  }

  return { api, device, storage, platform: createFakePlatform({ device, apiBaseUrl: api.baseUrl, storage }) };
}
