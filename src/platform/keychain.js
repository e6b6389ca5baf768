import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE_OPTIONS = { service: 'at.wegwart.app.session' };
const INSTALLATION_MARKER_KEY = 'keychainWrittenByThisInstallation';

export function createKeychain(storage) {
  return {
    async getTokens() {
      // The iOS keychain outlives an uninstallation; `storage` does not.
      if ((await storage.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await resetGenericPassword(SERVICE_OPTIONS);
        return null;
      }
      const credentials = await getGenericPassword(SERVICE_OPTIONS);
      return credentials ? JSON.parse(credentials.password) : null;
    },
    async setTokens({ accessToken, refreshToken }) {
      await setGenericPassword('session', JSON.stringify({ accessToken, refreshToken }), {
        ...SERVICE_OPTIONS,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
    },
    async clearTokens() {
      await resetGenericPassword(SERVICE_OPTIONS);
    },
  };
}
