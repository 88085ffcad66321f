import { type DecimalProblem, readDecimal, type Reading } from '../decimal';
import { RATE_DECIMALS, RATE_PATTERN } from './convert';

/** Reads a typed exchange rate into the text that is stored. */
export function readRate(typed: string): Reading<string, DecimalProblem | 'rateOutOfRange'> {
  const reading = readDecimal(typed, RATE_DECIMALS);
  return reading.problem || RATE_PATTERN.test(reading.value)
    ? reading
    : { problem: 'rateOutOfRange' };
}
