import type { Secret } from './secret';

const KEY = 'session-token';

export const tokenVault: Secret = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
