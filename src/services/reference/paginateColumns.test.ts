import { paginateColumns } from './paginateColumns';

const COLUMN_WIDTHS = [60, 60, 60, 60, 60];

test('keeps all columns on one page when they fit exactly', () => {
  expect(paginateColumns(COLUMN_WIDTHS, 300)).toEqual([[0, 1, 2, 3, 4]]);
});

test('balances the pages when one column does not fit', () => {
  expect(paginateColumns(COLUMN_WIDTHS, 299)).toEqual([
    [0, 1, 2],
    [3, 4],
  ]);
});

test('gives each column a page when none fits', () => {
  expect(paginateColumns(COLUMN_WIDTHS, 50)).toEqual([[0], [1], [2], [3], [4]]);
});
