import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/constants';
import { isServerError } from './apiError';
import { hasExpectedShape } from './responseShape';

const NO_CONTENT_STATUS = 204;

const hasErrorCode = (error, code) => isServerError(error.response) && error.response.data.code === code;

/** A captive portal, a proxy or a cut-off response can answer 200 with a body that is not ours. */
function requireExpectedBody(response) {
  const { status, config, data } = response;
  const isObject = typeof data === 'object' && data !== null;
  if (status !== NO_CONTENT_STATUS && !(isObject && hasExpectedShape(config, data))) {
    throw new axios.AxiosError(
      `The response body of ${config.url} does not have the expected shape`,
      axios.AxiosError.ERR_BAD_RESPONSE,
    );
  }
  return response;
}

function createAxiosInstance({ apiBaseUrl, httpAdapter }) {
  const instance = axios.create({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  instance.interceptors.response.use(requireExpectedBody);
  return instance;
}

/** Calls `onSessionExpired` only when our server refuses the refresh token; any other failure keeps the session. */
export function createHttpClient({ platform, onSessionExpired }) {
  const { keychain } = platform;
  const client = createAxiosInstance(platform);
  const anonymousClient = createAxiosInstance(platform);
  let storedTokens;
  let pendingRefresh = null;
  let sessionNumber = 0;

  async function getTokens() {
    if (storedTokens === undefined) {
      // An unreadable keychain must not block guest features or a new sign-in.
      const keychainTokens = await keychain.getTokens().catch(() => null);
      // A sign-in or sign-out during the read is newer than what was read.
      storedTokens = storedTokens === undefined ? keychainTokens : storedTokens;
    }
    return storedTokens;
  }

  async function storeTokens(tokens) {
    storedTokens = tokens;
    await (tokens ? keychain.setTokens(tokens) : keychain.clearTokens());
  }

  /** Starts a session with `tokens`, or ends it with null. */
  function setTokens(tokens) {
    sessionNumber += 1;
    return storeTokens(tokens);
  }

  async function requestNewTokens(refreshToken) {
    try {
      return (await anonymousClient.post('/auth/refresh', { refreshToken })).data;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token')) {
        return null;
      }
      throw error;
    }
  }

  async function exchangeTokens() {
    const oldTokens = await getTokens();
    const newTokens = oldTokens && (await requestNewTokens(oldTokens.refreshToken));
    if (storedTokens !== oldTokens) {
      // The user signed out or changed accounts meanwhile.
      return null;
    }
    await storeTokens(newTokens);
    if (!newTokens) {
      onSessionExpired();
    }
    return newTokens?.accessToken ?? null;
  }

  /** Concurrent callers share one refresh. Resolves to null when the session has ended. */
  function refreshAccessToken() {
    pendingRefresh ??= exchangeTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function getAccessToken() {
    return (await getTokens())?.accessToken ?? null;
  }

  client.interceptors.request.use(async config => {
    const accessToken = await getAccessToken();
    if (accessToken) {
      config.headers.Authorization = `Bearer ${accessToken}`;
    }
    return { ...config, sessionNumber };
  });

  client.interceptors.response.use(null, async error => {
    if (!hasErrorCode(error, 'unauthorized') || error.config.isRetry) {
      throw error;
    }
    // A request of an ended session must not be repeated in the name of the next account.
    if (error.config.sessionNumber !== sessionNumber) {
      throw error;
    }
    const accessToken = await getAccessToken();
    const wasRefreshedMeanwhile =
      accessToken && error.config.headers.Authorization !== `Bearer ${accessToken}`;
    if (!wasRefreshedMeanwhile && !(await refreshAccessToken())) {
      throw error;
    }
    return client.request({ ...error.config, isRetry: true });
  });

  return { request: client.request, getTokens, setTokens, getAccessToken, refreshAccessToken };
}
