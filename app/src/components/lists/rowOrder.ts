interface Identified {
  id: string;
}

/** Updates the contents of `shownRows` and appends what follows them, so that no row changes its index. */
export function mergeRowsInPlace<Item extends Identified>(
  shownRows: Item[],
  latestRows: Item[],
): Item[] {
  const latestById = new Map(latestRows.map((row) => [row.id, row]));
  const shownIds = new Set(shownRows.map((row) => row.id));
  const lastShownIndex = latestRows.findLastIndex(({ id }) => shownIds.has(id));
  return [
    ...shownRows.map((row) => latestById.get(row.id) ?? row),
    ...latestRows.slice(lastShownIndex + 1),
  ];
}

/** Whether an index that held one row now holds another. */
export function hasDisplacedRow(
  previousRows: Identified[] = [],
  rows: Identified[] = [],
): boolean {
  return rows.some(({ id }, index) => id !== (previousRows[index]?.id ?? id));
}
