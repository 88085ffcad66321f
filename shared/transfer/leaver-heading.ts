const MARK = ' (left)';

/** Someone whose column is headed so takes none of a group's places. */
export function leaverHeading(name: string): string {
  return name + MARK;
}

export function readHeading(heading: string): { name: string; hasLeft: boolean } {
  const hasLeft = heading.endsWith(MARK);
  return { name: hasLeft ? heading.slice(0, -MARK.length) : heading, hasLeft };
}
