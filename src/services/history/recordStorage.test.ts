import fc from 'fast-check';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import {
  buildCalculation,
  buildCalculationRecord,
  buildRunRecord,
} from '../../../test/support/recordBuilders';
import { getRecordKey, insertRecord, readEntry, updateAnnotation } from './recordStorage';

const record = buildRunRecord({ label: 'Bed 4', note: 'First scan' });
const key = getRecordKey(record);
const annotation = { label: 'Bed 5', note: 'Moved' };

describe('insertRecord', () => {
  test('stores a record in one write', () => {
    const storage = createMemoryStorage();
    const set = jest.spyOn(storage, 'set');
    insertRecord(storage, record);
    expect(set).toHaveBeenCalledTimes(1);
  });

  test('stores any text exactly as typed', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 40 }),
      fc.constant(' <b>"a"</b>\\\n '),
    );
    fc.assert(
      fc.property(text, text, (label, note) => {
        const storage = createMemoryStorage();
        insertRecord(storage, { ...record, label, note });
        expect(readEntry(storage, key)).toMatchObject({ record: { label, note } });
      }),
      { seed: 4 },
    );
  });

  test('accepts a label of 40 emoji and a note of 500', () => {
    const storage = createMemoryStorage();
    insertRecord(storage, { ...record, label: '👩🏾‍⚕️'.repeat(40), note: '🫀'.repeat(500) });
    expect(readEntry(storage, key).status).toBe('readable');
  });

  test.each([{ label: 'a'.repeat(41) }, { note: 'a'.repeat(501) }])(
    'rejects text above its limit (%#)',
    (oversizedField) => {
      expect(() => insertRecord(createMemoryStorage(), { ...record, ...oversizedField })).toThrow(
        'exceeds',
      );
    },
  );

  test('does not overwrite an existing key', () => {
    const storage = createMemoryStorage({ [key]: 'damaged' });
    expect(() => insertRecord(storage, record)).toThrow('already exists');
    expect(storage.get(key)).toBe('damaged');
  });

  test('rejects a record that would not open again', () => {
    const calculation = buildCalculation({ result: { value: Infinity, unit: '%' } });
    expect(() =>
      insertRecord(createMemoryStorage(), buildCalculationRecord({ calculation })),
    ).toThrow('does not match');
  });
});

describe('readEntry', () => {
  test.each([
    ['truncated JSON', JSON.stringify(record).slice(0, 80)],
    ['empty text', ''],
    ['null', 'null'],
    ['a missing result', JSON.stringify({ ...record, result: undefined })],
    ['an invalid date', JSON.stringify({ ...record, recordedAt: 'yesterday' })],
  ])('reports %s as unreadable', (_description, json) => {
    expect(readEntry(createMemoryStorage({ [key]: json }), key).status).toBe('unreadable');
  });

  test('reports a higher schemaVersion as newer', () => {
    const storage = createMemoryStorage({ [key]: JSON.stringify({ ...record, schemaVersion: 2 }) });
    expect(readEntry(storage, key).status).toBe('newer');
  });

  test('reports an absent key as missing', () => {
    expect(readEntry(createMemoryStorage(), key).status).toBe('missing');
  });
});

describe('updateAnnotation', () => {
  test('keeps every other field, including those that this release does not know', () => {
    const storedRecord = { ...record, addedLater: 1, result: { ...record.result, addedLater: 2 } };
    const storage = createMemoryStorage({ [key]: JSON.stringify(storedRecord) });
    updateAnnotation(storage, key, annotation);
    expect(JSON.parse(storage.get(key) ?? '')).toEqual({ ...storedRecord, ...annotation });
  });

  test('does not overwrite a newer record', () => {
    const json = JSON.stringify({ ...record, schemaVersion: 2 });
    const storage = createMemoryStorage({ [key]: json });
    expect(() => updateAnnotation(storage, key, annotation)).toThrow('status "newer"');
    expect(storage.get(key)).toBe(json);
  });

  test('does not recreate a deleted record', () => {
    expect(() => updateAnnotation(createMemoryStorage(), key, annotation)).toThrow(
      'status "missing"',
    );
  });
});
