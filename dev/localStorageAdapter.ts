import type { Storage } from '../src/services/storage/storage';

/** Stands in for one MMKV instance, under the keys that start with `<namespace>:`. */
export function createLocalStorageAdapter(namespace: string): Storage {
  const prefix = `${namespace}:`;
  const storage: Storage = {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    getKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    clear: () => storage.getKeys().forEach(storage.delete),
  };
  return storage;
}
