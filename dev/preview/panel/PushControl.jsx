import { useState } from 'react';
import { sendNextStatus } from '../../scriptedPush';
import { API_BASE_URL } from '../apiBaseUrl';
import SelectControl from './SelectControl';

const PUSH_SOURCES = { 'Socket to the server': 'socket', 'Scripted, else polling': 'scripted' };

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
          onClick={() =>
            sendNextStatus(device, { apiBaseUrl: API_BASE_URL, tokens: state.tokens }).then(
              setResultText,
              error => setResultText(error.message),
            )
          }
        >
          Send the next breakdown status
        </button>
      </div>
      {resultText && <p>{resultText}</p>}
    </section>
  );
}
