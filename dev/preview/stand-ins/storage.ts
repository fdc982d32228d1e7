import type {
  KeyValueStore,
  TokenStore,
} from '../../../src/shared/ports/storage';

const TOKEN_PREFIX = 'tokens:';
const VALUE_PREFIX = 'values:';

export const tokenStore: TokenStore = {
  readTokens: async serverUrl =>
    JSON.parse(localStorage.getItem(TOKEN_PREFIX + serverUrl) ?? 'null'),
  writeTokens: async (serverUrl, tokens) =>
    localStorage.setItem(TOKEN_PREFIX + serverUrl, JSON.stringify(tokens)),
  deleteTokens: async serverUrl =>
    localStorage.removeItem(TOKEN_PREFIX + serverUrl),
};

export const keyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(VALUE_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(VALUE_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(VALUE_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(VALUE_PREFIX))
      .map(key => key.slice(VALUE_PREFIX.length)),
};
