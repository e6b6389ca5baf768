import { convertToApiError } from '../../src/api/apiError';
import { createHttpClient } from '../../src/api/createHttpClient';
import { createTestEnvironment } from '../support/testEnvironment';

async function createClientEnvironment() {
  const environment = await createTestEnvironment({ role: 'member' });
  const onSessionExpired = jest.fn();
  const client = createHttpClient({ platform: environment.platform, onSessionExpired });
  const requestProfile = () => client.request({ url: '/me' });
  return { ...environment, client, onSessionExpired, requestProfile };
}

it('shares one refresh among five parallel requests that get 401', async () => {
  const { api, requestProfile } = await createClientEnvironment();
  api.session.accessTokens.clear();

  const responses = await Promise.all(Array.from({ length: 5 }, requestProfile));

  expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200, 200]);
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('stores refreshed tokens in the keychain', async () => {
  const { api, device, requestProfile } = await createClientEnvironment();
  api.session.accessTokens.clear();

  await requestProfile();

  expect(device.state.tokens).toEqual({ accessToken: 'access-2', refreshToken: 'refresh-2' });
});

it('ends the session when the server refuses the refresh token', async () => {
  const { api, onSessionExpired, requestProfile } = await createClientEnvironment();
  api.session.accessTokens.clear();
  api.session.refreshTokens.clear();

  await expect(requestProfile()).rejects.toThrow('401');

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it.each([429, 503])('keeps the session when the refresh answers %i', async status => {
  const { api, device, requestProfile } = await createClientEnvironment();
  api.session.accessTokens.clear();
  api.setResponse('POST /auth/refresh', { code: 'unavailable', message: 'unavailable' }, status);

  await expect(requestProfile()).rejects.toThrow(String(status));

  expect(device.state.tokens.refreshToken).toBe('refresh-1');
});

it('stays signed in when the refresh response is lost', async () => {
  const { api, client, device, requestProfile } = await createClientEnvironment();
  api.session.accessTokens.clear();
  device.setState({ network: 'lostResponse' });
  await expect(client.refreshAccessToken()).rejects.toThrow('Network Error');
  device.setState({ network: 'online' });

  const response = await requestProfile();

  expect(response.status).toBe(200);
});

it('keeps the tokens when foreign JSON answers the refresh', async () => {
  const { client, device } = await createClientEnvironment();
  device.setState({ network: 'foreignJson' });

  await expect(client.refreshAccessToken()).rejects.toThrow('expected shape');

  expect(device.state.tokens.refreshToken).toBe('refresh-1');
});

it('sends a request without a token when the keychain is unreadable', async () => {
  const { api, client, platform } = await createClientEnvironment();
  platform.keychain.getTokens = () => Promise.reject(new Error('Decryption failed'));
  api.setResponse('GET /zone-cities', { items: [] });

  const response = await client.request({ url: '/zone-cities' });

  expect(response.status).toBe(200);
});

it('discards a refresh that answers after sign-out', async () => {
  const { client, device } = await createClientEnvironment();
  await client.getTokens();

  const refresh = client.refreshAccessToken();
  await client.setTokens(null);
  await refresh;

  expect(device.state.tokens).toBeNull();
});

it('does not repeat a request with the token of the next account', async () => {
  const { api, platform } = await createTestEnvironment({ role: 'member' });
  api.session.accessTokens.clear();
  async function switchAccountAndSend(config) {
    await client.setTokens(api.session.issueTokens());
    return platform.httpAdapter(config);
  }
  const client = createHttpClient({ platform: { ...platform, httpAdapter: switchAccountAndSend } });

  await expect(client.request({ url: '/me' })).rejects.toThrow('401');
});

it.each([
  ['offline', 'offline'],
  ['captivePortal', 'offline'],
  ['foreignJson', 'offline'],
  ['timeout', 'timeout'],
])('reports the network state %s as %s', async (network, expectedCode) => {
  const { device, requestProfile } = await createClientEnvironment();
  device.setState({ network });

  const apiError = await requestProfile().catch(convertToApiError);

  expect(apiError).toEqual({ code: expectedCode });
});
