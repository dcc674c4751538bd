import type { TokenStorage } from '../../src/services/syncServer';

const TOKEN_KEY = 'timepoint-preview-token';

export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
};
