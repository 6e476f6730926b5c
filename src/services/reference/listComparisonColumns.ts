import type { ProfileComparison } from '../content/schemas/referenceSchemas';

export interface ComparisonColumn {
  name: string;
  /** In row order. */
  cells: { text: string; isKey: boolean }[];
}

/** Transposes the rows of `comparison`, since the table measures and pages by column. */
export function listComparisonColumns({ columns, rows }: ProfileComparison): ComparisonColumn[] {
  return columns.map((name, columnIndex) => ({
    name,
    cells: rows.map((row) => ({
      text: row.cells[columnIndex] ?? '',
      isKey: row.keyColumns.includes(name),
    })),
  }));
}
