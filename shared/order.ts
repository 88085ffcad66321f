/** Compares numbers, days, instants or ids. `localeCompare` is many times slower on phones. */
export function ascending<Value extends string | number>(a: Value, b: Value): number {
  return a < b ? -1 : Number(a > b);
}

export function descending<Value extends string | number>(a: Value, b: Value): number {
  return ascending(b, a);
}
