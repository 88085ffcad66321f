import { type DestinationStream, type Logger, pino } from 'pino';

/** An error's type, code and frames. Its message is left out: it can quote a query's values. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack ?? '';
  const frames = stack
    .slice(stack.indexOf(error.message) + error.message.length)
    .match(/(?<=^\s+at ).*/gm);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log errors as `{ error }`, with a fixed message, so that no personal content is written. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ base: null, serializers: { error: describeError } }, destination);
}
