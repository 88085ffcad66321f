import type { z } from 'zod';

import { Refusal } from './errors';

/** What is wrong with one field. The app translates the code, with the params. */
export interface FieldIssue {
  path: string;
  code: string;
  params: Record<string, string | number>;
}

/** Reports a broken rule from inside a schema's `superRefine` or `transform`. */
export function addIssue(
  context: z.RefinementCtx,
  path: string,
  code: string,
  params: FieldIssue['params'] = {},
): void {
  context.addIssue({ code: 'custom', path: path ? path.split('.') : [], message: code, params });
}

function describeIssue(issue: z.core.$ZodIssue): Omit<FieldIssue, 'path'> {
  switch (issue.code) {
    case 'custom':
      return { code: issue.message, params: issue.params ?? {} };
    case 'too_big': {
      const code = { string: 'tooLong', array: 'tooMany' }[issue.origin as string] ?? 'tooLarge';
      return { code, params: { max: Number(issue.maximum) } };
    }
    case 'too_small': {
      const code = { string: 'required', array: 'tooFew' }[issue.origin as string] ?? 'tooSmall';
      return { code, params: { min: Number(issue.minimum) } };
    }
    default:
      return { code: 'invalid', params: {} };
  }
}

export function fieldIssues(error: z.ZodError): FieldIssue[] {
  return error.issues.map((issue) => ({ path: issue.path.join('.'), ...describeIssue(issue) }));
}

const MOST_ISSUES_REPORTED = 20;

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Refusal('invalid', {
    issues: fieldIssues(result.error).slice(0, MOST_ISSUES_REPORTED),
  });
}
