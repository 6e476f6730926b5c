/**
 * Splits `columns` into the fewest pages of near-equal length that each fit `availableWidth`. When
 * no such split exists, each column gets a page.
 */
export function paginateColumns<Column extends { width: number }>(
  columns: readonly Column[],
  availableWidth: number,
): Column[][] {
  for (let pageCount = 1; pageCount < columns.length; pageCount++) {
    const pageLength = Math.ceil(columns.length / pageCount);
    const pages = Array.from({ length: pageCount }, (_value, pageIndex) =>
      columns.slice(pageIndex * pageLength, (pageIndex + 1) * pageLength),
    );
    const isFitting = pages.every(
      (page) => page.reduce((total, { width }) => total + width, 0) <= availableWidth,
    );
    if (isFitting) return pages;
  }
  return columns.map((column) => [column]);
}
