import type { Tokens, TokenStore } from '../../src/shared/ports/storage';

export class FakeTokenStore implements TokenStore {
  private readonly tokensByServerUrl = new Map<string, Tokens>();

  async readTokens(serverUrl: string): Promise<Tokens | null> {
    return this.tokensByServerUrl.get(serverUrl) ?? null;
  }

  async writeTokens(serverUrl: string, tokens: Tokens): Promise<void> {
    this.tokensByServerUrl.set(serverUrl, tokens);
  }

  async deleteTokens(serverUrl: string): Promise<void> {
    this.tokensByServerUrl.delete(serverUrl);
  }
}
