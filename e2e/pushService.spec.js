const { createPushService } = require('../src/platform/pushService');
const { API_URL } = require('./support/addresses');
const { callApi, createAccount, expect, test } = require('./support/fixtures');

test('the PushService refreshes a refused access token and then delivers messages', async () => {
  const account = await createAccount('member');
  let accessToken = 'expired-token';
  const pushService = createPushService({
    apiBaseUrl: API_URL,
    getAccessToken: async () => accessToken,
    refreshAccessToken: async () => {
      accessToken = account.tokens.accessToken;
    },
  });
  const firstMessage = new Promise(resolve => pushService.onMessage(resolve));
  const connection = new Promise(resolve => pushService.onTokenChange(resolve));
  pushService.register();
  await connection;

  const body = {
    vehicleId: account.vehicleId,
    category: 'tyre',
    locationDescription: 'A2, km 41',
    phone: '06601234567',
  };
  await callApi('POST /breakdown', { account, body });

  const message = await firstMessage;
  pushService.unregister();
  expect(message).toMatchObject({ caseType: 'breakdown', assistanceCase: { category: 'tyre' } });
});
