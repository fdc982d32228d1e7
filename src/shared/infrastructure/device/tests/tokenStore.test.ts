import { setGenericPassword } from 'react-native-keychain';
import { createTokenStore } from '../tokenStore';

const mockPasswords = new Map<string, string>();
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockPasswords.set(service, password),
  ),
  getGenericPassword: jest.fn(
    async ({ service }) =>
      mockPasswords.has(service) && { password: mockPasswords.get(service) },
  ),
  resetGenericPassword: jest.fn(async ({ service }) =>
    mockPasswords.delete(service),
  ),
}));

const SERVER_URL = 'https://a.example';
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const tokenStore = createTokenStore();

beforeEach(() => tokenStore.writeTokens(SERVER_URL, TOKENS));

test('reads the written tokens', async () => {
  expect(await tokenStore.readTokens(SERVER_URL)).toEqual(TOKENS);
});

test('has no tokens for another server', async () => {
  expect(await tokenStore.readTokens('https://b.example')).toBeNull();
});

test('has no tokens after deletion', async () => {
  await tokenStore.deleteTokens(SERVER_URL);

  expect(await tokenStore.readTokens(SERVER_URL)).toBeNull();
});

test('keeps tokens readable while the phone is locked', () => {
  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'afterFirstUnlock',
  });
});
