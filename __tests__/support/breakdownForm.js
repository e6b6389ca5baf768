import { screen } from '@testing-library/react-native';
import { changeDevice, pressControl, renderApp } from './renderApp';

export async function openForm(options) {
  const environment = await renderApp({ role: 'member', path: 'breakdown', ...options });
  await screen.findAllByText(/Octavia/);
  return environment;
}

export async function submitRequest() {
  await pressControl('Battery', 'radio');
  await pressControl('Request help');
}

export async function submitWithNetwork(network) {
  const environment = await openForm();
  await changeDevice(environment.device, { network });
  await submitRequest();
  await screen.findByRole('button', { name: 'Send again' });
  return environment;
}

export const listSentBodies = api => api.getRequests('POST /breakdown').map(request => request.body);
