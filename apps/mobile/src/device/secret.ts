import * as SecureStore from 'expo-secure-store';

export interface Secret {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

/** Readable while the screen is locked, so that a sync can finish, and never restored to another phone. */
function options(): SecureStore.SecureStoreOptions {
  return { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
}

export function secret(key: string): Secret {
  return {
    read: () => SecureStore.getItemAsync(key, options()),
    write: (value) => SecureStore.setItemAsync(key, value, options()),
    clear: () => SecureStore.deleteItemAsync(key, options()),
  };
}
