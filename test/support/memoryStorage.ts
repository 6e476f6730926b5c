import type { Storage } from '../../src/services/storage/storage';

interface MemoryStorage extends Storage {
  /** While true, `set`, `delete` and `clear` throw and change nothing. */
  isWriteFailing: boolean;
}

export function createMemoryStorage(entries: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(entries));

  function assertWritable(operation: string): void {
    if (storage.isWriteFailing) throw new Error(`Injected write failure in ${operation}`);
  }

  const storage: MemoryStorage = {
    isWriteFailing: false,
    get: (key) => values.get(key),
    getKeys: () => [...values.keys()],
    set(key, value) {
      assertWritable(`set("${key}")`);
      values.set(key, value);
    },
    delete(key) {
      assertWritable(`delete("${key}")`);
      values.delete(key);
    },
    clear() {
      assertWritable('clear()');
      values.clear();
    },
  };
  return storage;
}
