/** Splits a card's stamps, numbered from 0, into at most three rows that are as even as can be. */
export function stampRows(total: number) {
  const rowCount = total <= 6 ? 1 : total <= 16 ? 2 : 3;
  const startOf = (row: number) => Math.ceil((total * row) / rowCount);
  return Array.from({ length: rowCount }, (_, row) =>
    Array.from({ length: startOf(row + 1) - startOf(row) }, (_, column) => startOf(row) + column),
  );
}
