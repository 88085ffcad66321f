import { type ErrorCode, Refusal } from '@/shared/errors';

import { shortened } from './text';

const QUOTED_LENGTH = 60;

/** A fault in one row, numbered as a spreadsheet shows it. `quoted` holds text from the file. */
export class RowRefusal extends Refusal {
  constructor(code: ErrorCode, row: number, quoted: Record<string, string> = {}) {
    super(code, { row });
    this.message = `Row ${row}: ${this.message}`;
    for (const [name, text] of Object.entries(quoted))
      this.details[name] = shortened(text, QUOTED_LENGTH);
  }
}
