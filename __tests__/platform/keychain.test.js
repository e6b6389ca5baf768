import { nativeModules } from './support/nativeModules';
import { createKeychain } from '../../src/platform/keychain';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

function createEmptyStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
}

beforeEach(() => {
  let credentials = false;
  const keychainModule = nativeModules.RNKeychainManager;
  keychainModule.getGenericPasswordForOptions.mockImplementation(async () => credentials);
  keychainModule.setGenericPasswordForOptions.mockImplementation(async (options, username, password) => {
    credentials = { username, password };
  });
  keychainModule.resetGenericPasswordForOptions.mockImplementation(async () => {
    credentials = false;
  });
});

it('returns the tokens after a restart', async () => {
  const storage = createEmptyStorage();
  await createKeychain(storage).setTokens(TOKENS);

  expect(await createKeychain(storage).getTokens()).toEqual(TOKENS);
});

it('discards the tokens of an earlier installation', async () => {
  await createKeychain(createEmptyStorage()).setTokens(TOKENS);

  expect(await createKeychain(createEmptyStorage()).getTokens()).toBeNull();
});

it('returns null after clearTokens', async () => {
  const keychain = createKeychain(createEmptyStorage());
  await keychain.setTokens(TOKENS);

  await keychain.clearTokens();

  expect(await keychain.getTokens()).toBeNull();
});
