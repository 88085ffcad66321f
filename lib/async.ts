/** Returns a function that runs the tasks given to it one after another. */
export function inTurn(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Calls made while the task runs share one more run, which starts after they were made. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  const takeTurn = inTurn();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= takeTurn(() => {
      waiting = null;
      return task();
    }));
}

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 20_000;

/** Tries again for ever, with longer waits. They vary, so phones do not all return at once. */
export class Backoff {
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(private readonly retry: () => void) {}

  schedule(): void {
    if (this.stopped || this.timer !== undefined) return;
    const wait =
      Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** this.failures++) * (0.5 + Math.random() / 2);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.retry();
    }, wait);
  }

  /** Makes the next wait short again. A retry that is already due still runs. */
  forgive(): void {
    this.failures = 0;
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.forgive();
  }

  stop(): void {
    this.reset();
    this.stopped = true;
  }
}
