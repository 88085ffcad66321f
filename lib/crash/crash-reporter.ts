import { isRefusal } from '@/shared/errors';

export interface CrashReporter {
  /** Records a fault that the app survived. Only its `scrubbed` form may leave the device. */
  report(error: unknown): void;
}

const BUILT_IN_ERRORS = [TypeError, RangeError, ReferenceError, SyntaxError, URIError, Error];

// The function, the script's file name and the position. Folders and queries are left behind.
const FRAME =
  /^ {4}at ([\w$?.<> ]+) \((address at )?(?:[^?]*\/)?([\w.-]+\.(?:jsbundle|bundle|[jt]sx?))(?:[/?].*)?(:\d+:\d+)\)$/;

function codeOf(error: unknown): string {
  if (isRefusal(error)) return error.code;
  return BUILT_IN_ERRORS.find((type) => error instanceof type)?.name ?? 'NonError';
}

/** A new error with only a fixed code and the stack frames, since any message may quote a user. */
export function scrubbed(error: unknown): Error {
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = stack
    .split('\n')
    .filter((line) => FRAME.test(line))
    .map((line) => line.replace(FRAME, '    at $1 ($2$3$4)'));
  const report = new Error(codeOf(error));
  report.stack = [String(report), ...frames].join('\n');
  return report;
}
