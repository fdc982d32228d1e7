export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Secure storage with one token pair per server. */
export interface TokenStore {
  readTokens(serverUrl: string): Promise<Tokens | null>;
  writeTokens(serverUrl: string, tokens: Tokens): Promise<void>;
  deleteTokens(serverUrl: string): Promise<void>;
}

/** Persistent strings. Android cannot read a value over about 2 MB. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
