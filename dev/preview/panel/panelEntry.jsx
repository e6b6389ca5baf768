import { useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';
import DeviceControl from './DeviceControl';
import GeofenceControl from './GeofenceControl';
import LoginControl from './LoginControl';
import MailControl from './MailControl';
import OutputLog from './OutputLog';
import PushControl from './PushControl';

const appWindow = document.querySelector('iframe').contentWindow;
const root = createRoot(document.getElementById('panel'));

const restartApp = () => appWindow.location.reload();

function ControlPanel({ preview }) {
  const { device } = preview;
  const state = useSyncExternalStore(device.subscribe, () => device.state);
  const controlProps = { device, state, restartApp };
  return (
    <>
      <header>
        <h1>Wegwart preview</h1>
        <p>The real app on a pretend phone. Unless you imported your own, all data is sample data.</p>
      </header>
      <LoginControl preview={preview} />
      <DeviceControl {...controlProps} />
      <PushControl {...controlProps} />
      <GeofenceControl {...controlProps} />
      <MailControl />
      <OutputLog {...controlProps} />
    </>
  );
}

function renderPanel() {
  if (appWindow.preview) {
    root.render(<ControlPanel preview={appWindow.preview} />);
  }
}

window.addEventListener('previewready', renderPanel);
renderPanel();
