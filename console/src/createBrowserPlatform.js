const TOKENS_KEY = 'wegwart-console:tokens';

/**
 * The part of the app's platform contract that its HTTP client and form hook need.
 * Workstations are shared between shifts, so the tokens last only as long as the tab.
 */
export function createBrowserPlatform(apiBaseUrl) {
  return {
    apiBaseUrl,
    keychain: {
      getTokens: async () => JSON.parse(sessionStorage.getItem(TOKENS_KEY)),
      setTokens: async tokens => sessionStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
      clearTokens: async () => sessionStorage.removeItem(TOKENS_KEY),
    },
    haptics: { confirm() {}, warn() {} },
  };
}
