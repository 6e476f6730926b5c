import { createMmkvStorage } from './mmkvStorage';

const PAGE_SIZE = 16 * 1024;

/** Models MMKV's file: writes append, and `clearAll` truncates to one page without zeroing it. */
function createFakeMmkv() {
  const values = new Map();
  let writeOffset = 0;
  const mmkv = {
    id: 'history',
    fileText: '',
    getString: (key) => values.get(key),
    contains: (key) => values.has(key),
    getAllKeys: () => [...values.keys()],
    remove: (key) => values.delete(key),
    set(key, value) {
      const entry = key + value;
      const endOffset = writeOffset + entry.length;
      mmkv.fileText = mmkv.fileText.slice(0, writeOffset) + entry + mmkv.fileText.slice(endOffset);
      writeOffset = endOffset;
      values.set(key, value);
    },
    clearAll() {
      mmkv.fileText = mmkv.fileText.slice(0, PAGE_SIZE);
      writeOffset = 0;
      values.clear();
    },
  };
  return mmkv;
}

function createStorageWithDraft() {
  const mmkv = createFakeMmkv();
  const storage = createMmkvStorage(mmkv);
  storage.set('draft', 'Bed 4');
  return { mmkv, storage };
}

test('get returns the stored value', () => {
  const { storage } = createStorageWithDraft();
  expect(storage.get('draft')).toBe('Bed 4');
});

test('delete removes only the given key', () => {
  const { storage } = createStorageWithDraft();
  storage.set('runs/shock/1', 'Bed 5');
  storage.delete('draft');
  expect(storage.getKeys()).toEqual(['runs/shock/1']);
});

test('delete accepts an absent key', () => {
  const { storage } = createStorageWithDraft();
  expect(() => storage.delete('absent')).not.toThrow();
});

test('delete throws when MMKV fails to remove the key', () => {
  const { mmkv, storage } = createStorageWithDraft();
  mmkv.remove = () => false;
  expect(() => storage.delete('draft')).toThrow('Failed to remove key "draft" from MMKV "history"');
});

test('clear leaves no key', () => {
  const { storage } = createStorageWithDraft();
  storage.clear();
  expect(storage.getKeys()).toEqual([]);
});

test('clear overwrites the stored text in the file', () => {
  const { mmkv, storage } = createStorageWithDraft();
  storage.set('runs/shock/1', 'Bed 4 '.repeat(PAGE_SIZE));
  storage.clear();
  expect(mmkv.fileText).not.toContain('Bed');
});

test('clear throws when MMKV keeps its keys', () => {
  const { mmkv, storage } = createStorageWithDraft();
  mmkv.clearAll = () => {};
  expect(() => storage.clear()).toThrow('clearAll left 1 keys in MMKV "history"');
});
