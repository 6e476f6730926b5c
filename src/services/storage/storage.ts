/** A synchronous key-value store. `set`, `delete` and `clear` throw when the write fails. */
export interface Storage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  getKeys(): string[];
  clear(): void;
}
