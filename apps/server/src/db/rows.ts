/** For a statement that always returns one row, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new RangeError(`rows must hold exactly 1 row, received ${rows.length}`);
  }
  return row;
}

/** Collects the values of each key, in row order. */
export function groupRows<Value>(rows: { key: string; value: Value }[]): Map<string, Value[]> {
  const valuesByKey = new Map<string, Value[]>();
  for (const { key, value } of rows) {
    const values = valuesByKey.get(key) ?? [];
    values.push(value);
    valuesByKey.set(key, values);
  }
  return valuesByKey;
}
