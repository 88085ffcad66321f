export function laterOf(a: string, b: string): string {
  return a > b ? a : b;
}

/** The phone's time, or just after the version being edited, so a slow clock can still edit. */
export function stampEdit(now: Date, edited?: { updatedAt: string }): string {
  const justAfter = edited ? Date.parse(edited.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), justAfter)).toISOString();
}

/** Holds a stamp to the server's time, so a fast clock cannot freeze a record. */
export function capStamp(stamp: string, now: string, stored?: { updatedAt: string }): string {
  const cap = laterOf(now, stored?.updatedAt ?? now);
  return stamp < cap ? stamp : cap;
}
