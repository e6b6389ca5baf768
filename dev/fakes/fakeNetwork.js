import axios, { AxiosError } from 'axios';

const SLOW_NETWORK_DELAY_MS = 3000;

const waitForDelay = delayMs => new Promise(resolve => setTimeout(resolve, delayMs));

/** An axios adapter that fails the way `device.state.network` says, and otherwise sends the real request. */
export function createFakeHttpAdapter(device) {
  return async config => {
    const { network } = device.state;
    if (network === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (network === 'timeout') {
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ETIMEDOUT, config);
    }
    if (network === 'captivePortal') {
      return { status: 200, headers: {}, data: '<html><body>Hotspot login</body></html>', config };
    }
    if (network === 'foreignJson') {
      return { status: 200, headers: {}, data: { status: 'login_required' }, config };
    }
    if (network === 'slow') {
      await waitForDelay(SLOW_NETWORK_DELAY_MS);
    }

    const response = await axios.getAdapter(axios.defaults.adapter, config)(config);
    if (network === 'lostResponse') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return response;
  };
}
