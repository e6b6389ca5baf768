import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { DEEP_LINK_PREFIX } from '../../src/config/constants';
import { createTestEnvironment } from './testEnvironment';

/** Renders the app in `environment`. `path` is a deep link without its scheme, such as "map/fuel". */
export async function startApp(environment, path) {
  environment.device.setState({ initialUrl: path ? DEEP_LINK_PREFIX + path : null });
  render(<App platform={environment.platform} />);
  await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));
}

/** Closes the app once `storedText` has reached the storage value of the slice `sliceName`, and starts it again. */
export async function restartApp(environment, { sliceName, storedText, path, device }) {
  await waitFor(async () =>
    expect(await environment.storage.getItem(`wegwart:${sliceName}`)).toContain(storedText),
  );
  screen.unmount();
  environment.device.setState({ ...device });
  await startApp(environment, path);
}

/** Takes the options of `createTestEnvironment` and a `path` to open. Returns the environment. */
export async function renderApp({ path, ...options } = {}) {
  const environment = await createTestEnvironment(options);
  await startApp(environment, path);
  return environment;
}

/** Waits for the enabled control with this `name` and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  // Returning the handler's promise would hold back every render until a submit has ended.
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function changeDevice(device, update) {
  return act(async () => device.setState(update));
}
