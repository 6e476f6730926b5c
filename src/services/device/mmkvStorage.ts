import type { MMKV } from 'react-native-mmkv';
import type { Storage } from '../storage/storage';

type MmkvInstance = Pick<
  MMKV,
  'id' | 'getString' | 'set' | 'contains' | 'remove' | 'getAllKeys' | 'clearAll'
>;

/** The largest memory page on iOS and Android. */
const MAX_PAGE_SIZE_BYTES = 16 * 1024;
const FILLER_KEY = 'filler';

/** Adapts `mmkv` to `Storage`. MMKV's own `remove` and `clearAll` do not throw when they fail. */
export function createMmkvStorage(mmkv: MmkvInstance): Storage {
  function removeAllKeys(): void {
    mmkv.clearAll();
    const keyCount = mmkv.getAllKeys().length;
    if (keyCount > 0) throw new Error(`clearAll left ${keyCount} keys in MMKV "${mmkv.id}"`);
  }

  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    getKeys: () => mmkv.getAllKeys(),
    delete(key) {
      // `remove` returns false both for an absent key and for a failed write.
      if (mmkv.contains(key) && !mmkv.remove(key)) {
        throw new Error(`Failed to remove key "${key}" from MMKV "${mmkv.id}"`);
      }
    },
    clear() {
      // `clearAll` truncates the file to one page and leaves that page's bytes readable.
      removeAllKeys();
      mmkv.set(FILLER_KEY, '0'.repeat(MAX_PAGE_SIZE_BYTES));
      removeAllKeys();
    },
  };
}
