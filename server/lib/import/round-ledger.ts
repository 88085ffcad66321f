import { total } from './figures';

/** A row or a person, with its cells that are not yet whole. */
type Line = Set<Cell>;

interface Cell {
  /** The value rounded down. */
  whole: bigint;
  remainder: bigint;
  row: Line;
  person: Line;
}

/** The chain of open cells between two lines. They form no loop, so there is one at most. */
function chainBetween(from: Line, to: Line, cameBy?: Cell): Cell[] | null {
  if (from === to) return [];
  for (const cell of from) {
    const chain =
      cell !== cameBy && chainBetween(cell.row === from ? cell.person : cell.row, to, cell);
    if (chain) {
      chain.push(cell);
      return chain;
    }
  }
  return null;
}

/** Adds to every other cell of a loop and takes from the rest, until one is whole. No sum changes. */
function shiftAround(loop: Cell[], unit: bigint): void {
  let forward = unit;
  let backward = unit;
  loop.forEach(({ remainder }, place) => {
    const room = place % 2 === 0 ? unit - remainder : remainder;
    if (room < forward) forward = room;
    if (unit - room < backward) backward = unit - room;
  });
  const shift = forward <= backward ? forward : -backward;
  loop.forEach((cell, place) => {
    cell.remainder += place % 2 === 0 ? shift : -shift;
    if (cell.remainder !== 0n && cell.remainder !== unit) return;
    cell.row.delete(cell);
    cell.person.delete(cell);
  });
}

/**
 * Rounds rows that each sum to zero into whole units of size `unit`. Every row still sums to zero,
 * and every cell and every person's total moves by less than one unit, so a zero stays zero.
 *
 * Carrying each person's remainder to their next row cannot promise that, since the others in that
 * row must absorb it. Here remainders stay open until they form a loop through rows and people, and
 * cancel around it. With the totals added as a last row every line sums to zero, so none can end
 * with just one open cell; and open cells that form no loop would need such a line.
 */
export function roundLedger(rows: readonly (readonly bigint[])[], unit: bigint): bigint[][] {
  const people = (rows[0] ?? []).map((): Line => new Set());
  const settlingRow = people.map((_, person) => -total(rows.map((row) => row[person] ?? 0n)));

  function addRow(values: readonly bigint[]): Cell[] {
    const row: Line = new Set();
    return people.map((person, index) => {
      const value = values[index] ?? 0n;
      const remainder = ((value % unit) + unit) % unit;
      const cell = { whole: (value - remainder) / unit, remainder, row, person };
      if (remainder === 0n) return cell;
      const chain = chainBetween(row, person);
      row.add(cell);
      person.add(cell);
      if (chain) shiftAround([cell, ...chain], unit);
      return cell;
    });
  }

  const table = rows.map(addRow);
  addRow(settlingRow);
  return table.map((cells) => cells.map(({ whole, remainder }) => whole + remainder / unit));
}
