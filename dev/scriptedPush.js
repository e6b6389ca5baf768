import axios from 'axios';
import { isOpenCase } from '../src/utils/assistanceCase';
import { emitCaseChange, getScriptedUpdate } from './fakes/fakePushService';

async function callApi({ tokens, ...config }) {
  const headers = tokens ? { Authorization: `Bearer ${tokens.accessToken}` } : {};
  return (await axios.request({ headers, ...config })).data;
}

async function signInAsStaff(baseURL) {
  const { items } = await callApi({ baseURL, url: '/dev/accounts' });
  const { email, password } = items.find(account => account.role === 'staff');
  return callApi({ baseURL, url: '/auth/login', method: 'POST', data: { email, password } });
}

/**
 * Moves the open breakdown case of the user with `tokens` to its next state, and resolves to a line that says so.
 * The change goes through the server first, so that polling and the console agree with the push message.
 */
export async function sendNextStatus(device, { apiBaseUrl: baseURL, tokens }) {
  const { items } = await callApi({ baseURL, tokens, url: '/breakdown' });
  const openCase = items.find(isOpenCase);
  if (!openCase) {
    return 'Request breakdown help in the app first.';
  }
  const changedCase = await callApi({
    baseURL,
    tokens: await signInAsStaff(baseURL),
    url: `/staff/breakdown/${openCase.id}`,
    method: 'PATCH',
    data: getScriptedUpdate(openCase),
  });
  emitCaseChange(device, 'breakdown', changedCase);
  return `${changedCase.reference} is now ${changedCase.state}.`;
}
