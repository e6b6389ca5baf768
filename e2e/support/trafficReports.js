const { API_URL } = require('./addresses');
const { expect } = require('./fixtures');

/** Sends a traffic report to the real server and returns it. */
async function postTrafficReport(account, fields) {
  const body = new FormData();
  Object.entries({ type: 'damage', lat: 48.2, lng: 16.4, ...fields }).forEach(([name, value]) =>
    body.append(name, value),
  );
  const headers = { Authorization: `Bearer ${account.tokens.accessToken}` };
  const response = await fetch(`${API_URL}/traffic-reports`, { method: 'POST', headers, body });
  expect(response.status).toBe(201);
  return response.json();
}

module.exports = { postTrafficReport };
