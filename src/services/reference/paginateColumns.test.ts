import { paginateColumns } from './paginateColumns';

const COLUMNS = [...'abcde'].map((name) => ({ name, width: 60 }));

function listPageNames(availableWidth) {
  return paginateColumns(COLUMNS, availableWidth).map((page) =>
    page.map(({ name }) => name).join(''),
  );
}

test('keeps all columns on one page when they fit exactly', () => {
  expect(listPageNames(300)).toEqual(['abcde']);
});

test('balances the pages when one column does not fit', () => {
  expect(listPageNames(299)).toEqual(['abc', 'de']);
});

test('gives each column a page when none fits', () => {
  expect(listPageNames(50)).toEqual(['a', 'b', 'c', 'd', 'e']);
});
