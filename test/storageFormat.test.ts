import { listRecordKeys } from '../src/services/history/recordKeys';
import { readEntry } from '../src/services/history/recordStorage';
import { createFormat1Storage, FORMAT_1_RECORDS } from './support/storageFormat1';

test('format 1 lists its records newest first', () => {
  expect(listRecordKeys(createFormat1Storage())).toEqual(Object.keys(FORMAT_1_RECORDS).reverse());
});

test.each(Object.entries(FORMAT_1_RECORDS))(
  'format 1 record %s opens with every field',
  (key, record) => {
    expect(readEntry(createFormat1Storage(), key)).toMatchObject({ status: 'readable', record });
  },
);
