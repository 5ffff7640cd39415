/** Turns chosen cells that span rows into one cell for each row, with the content in the first. */
function unmergeIn(section: HTMLTableSectionElement, chosen: Set<Element>) {
  const above: ({ cell: HTMLTableCellElement; until: number } | undefined)[] = [];
  [...section.rows].forEach((row, index) => {
    const own = [...row.cells];
    for (let column = 0; own.length > 0 || column < above.length;) {
      const span = above[column];
      if (span && span.until > index) {
        if (chosen.has(span.cell)) {
          const filler = row.insertBefore(span.cell.cloneNode() as Element, own[0] ?? null);
          filler.removeAttribute('rowspan');
        }
        column += span.cell.colSpan;
        continue;
      }
      const cell = own.shift();
      if (cell) above[column] = { cell, until: index + cell.rowSpan };
      column += cell?.colSpan ?? 1;
    }
  });
}

/** Rows that share a cell cannot be divided, so those that outgrow a page give it up. False means that there were none. */
export function unmergeRows(flow: Element, limit: number): boolean {
  const merged = [...flow.querySelectorAll('[rowspan]')].filter(
    cell => cell.getBoundingClientRect().top < limit,
  );
  const chosen = new Set(merged);
  for (const section of new Set(merged.map(cell => cell.parentElement?.parentElement))) {
    if (section instanceof HTMLTableSectionElement) unmergeIn(section, chosen);
  }
  merged.forEach(cell => cell.removeAttribute('rowspan'));
  return merged.length > 0;
}
