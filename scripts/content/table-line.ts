// Writes one row of a tab-separated table.

function toCell(text: string): string {
  return text.includes('"') ? `"${text.replaceAll('"', '""')}"` : text;
}

export function toTableLine(cells: readonly string[]): string {
  return `${cells.map(toCell).join('\t')}\n`;
}
