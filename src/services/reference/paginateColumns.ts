/**
 * Splits table columns into the fewest pages of near-equal length that each fit `availableWidth`.
 * Returns the column indexes of each page. A column that is too wide gets a page to itself.
 */
export function paginateColumns(
  columnWidths: readonly number[],
  availableWidth: number,
): number[][] {
  const columns = columnWidths.map((width, index) => ({ width, index }));
  for (let pageCount = 1; pageCount < columns.length; pageCount++) {
    const pageLength = Math.ceil(columns.length / pageCount);
    const pages = Array.from({ length: pageCount }, (_value, pageIndex) =>
      columns.slice(pageIndex * pageLength, (pageIndex + 1) * pageLength),
    );
    const isFitting = pages.every(
      (page) => page.reduce((total, { width }) => total + width, 0) <= availableWidth,
    );
    if (isFitting) return pages.map((page) => page.map(({ index }) => index));
  }
  return columns.map(({ index }) => [index]);
}
