import type { TokenStorage } from '../src/services/syncServer';
import { recordCalls, type CallRecorder } from './recordCalls';

export type FakeTokenStorage = TokenStorage & CallRecorder<TokenStorage>;

export function createFakeTokenStorage(initialToken: string | null = null): FakeTokenStorage {
  let storedToken = initialToken;
  return recordCalls<TokenStorage>({
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    },
  });
}
