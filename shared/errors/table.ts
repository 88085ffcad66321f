/** Each code's HTTP status and its English message for API clients. The app translates the code. */
export type ErrorTable = Record<string, readonly [status: number, message: string]>;
