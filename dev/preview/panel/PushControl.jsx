import axios from 'axios';
import { useState } from 'react';
import { isOpenCase } from '../../../src/utils/assistanceCase';
import { emitCaseChange, getScriptedUpdate } from '../../fakes/fakePushService';
import { API_BASE_URL } from '../apiBaseUrl';
import SelectControl from './SelectControl';

const PUSH_SOURCES = { 'Socket to the server': 'socket', 'Scripted, else polling': 'scripted' };

async function callApi(config, tokens) {
  const headers = tokens ? { Authorization: `Bearer ${tokens.accessToken}` } : {};
  return (await axios.request({ baseURL: API_BASE_URL, headers, ...config })).data;
}

async function signInAsStaff() {
  const { items } = await callApi({ url: '/dev/accounts' });
  const { email, password } = items.find(account => account.role === 'staff');
  return callApi({ url: '/auth/login', method: 'POST', data: { email, password } });
}

/** The change goes through the server first, so that polling and the console agree with the push message. */
async function sendNextStatus(device) {
  const { items } = await callApi({ url: '/breakdown' }, device.state.tokens);
  const openCase = items.find(isOpenCase);
  if (!openCase) {
    return 'Request breakdown help in the app first.';
  }
  const request = {
    url: `/staff/breakdown/${openCase.id}`,
    method: 'PATCH',
    data: getScriptedUpdate(openCase),
  };
  const changedCase = await callApi(request, await signInAsStaff());
  emitCaseChange(device, 'breakdown', changedCase);
  return `${changedCase.reference} is now ${changedCase.state}.`;
}

export default function PushControl({ device, state, restartApp }) {
  const [resultText, setResultText] = useState(null);

  function changePushSource(pushSource) {
    device.setState({ pushSource });
    restartApp();
  }

  return (
    <section>
      <h2>Live updates</h2>
      <SelectControl
        label="Push"
        options={PUSH_SOURCES}
        value={state.pushSource}
        onChange={changePushSource}
      />
      <div className="buttons">
        <button
          disabled={!state.tokens}
          onClick={() => sendNextStatus(device).then(setResultText, error => setResultText(error.message))}
        >
          Send the next breakdown status
        </button>
      </div>
      {resultText && <p>{resultText}</p>}
    </section>
  );
}
