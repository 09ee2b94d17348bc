// Writes the rows of a tab-separated table.

function toCell(text: string): string {
  return text.includes('"') ? `"${text.replaceAll('"', '""')}"` : text;
}

export function toTableLine(cells: readonly string[]): string {
  return `${cells.map(toCell).join('\t')}\n`;
}

export function toTableText<Column extends string>(
  columns: readonly Column[],
  rows: Record<Column, string>[],
): string {
  return [columns, ...rows.map((row) => columns.map((column) => row[column]))].map(toTableLine).join('');
}
