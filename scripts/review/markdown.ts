/** Joins Markdown blocks with blank lines, and drops the empty ones. */
export function joinBlocks(...blocks: string[]): string {
  return blocks.filter((block) => block !== '').join('\n\n');
}

export function formatTable(headers: readonly string[], rows: readonly string[][]): string {
  return [headers, headers.map(() => '---'), ...rows]
    .map((cells) => `| ${cells.map((cell) => cell.replaceAll('|', '\\|')).join(' | ')} |`)
    .join('\n');
}

/** Formats several lines as the content of one table cell. */
export function formatCellLines(lines: readonly string[]): string {
  return lines.join('<br>');
}

/** Returns a bulleted list under a bold `title`, or an empty string when there are no `items`. */
export function formatTitledList(title: string, items: readonly string[]): string {
  if (items.length === 0) return '';
  return joinBlocks(`**${title}**`, items.map((item) => `- ${item}`).join('\n'));
}
