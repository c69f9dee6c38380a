import { fakeModule, fitPart, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    keychain: Map<string, string>;
    preferences: Map<string, string>;
  }
}

fitPart('keychain', () => new Map());
fakeModule('expo-secure-store', {
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
});

fitPart('preferences', () => new Map());
fakeModule('@react-native-async-storage/async-storage', {
  default: {
    getItem: async (key: string) => phone.preferences.get(key) ?? null,
    setItem: async (key: string, value: string) => void phone.preferences.set(key, value),
    removeItem: async (key: string) => void phone.preferences.delete(key),
  },
});
