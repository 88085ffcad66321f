import { z } from 'zod';

import { readDecimal } from '@/shared/decimal';
import { addIssue } from '@/shared/issues';
import { type ShoppingItem, shoppingItemSchema } from '@/shared/records/kinds/shopping';

const DECIMALS = 3;
// `1,500` is as likely one and a half kilos as fifteen hundred grams.
const DECIMAL_OR_THOUSANDS = /^[1-9]\d{0,2}[.,]\d\d0$/;
const NUMBER_THEN_UNIT = /^(?:[x×](?=\s*\d))?([^\p{L}×]*)(?:[x×]$)?(.*)$/isu;

const quantityFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: DECIMALS,
  useGrouping: false,
});

export function formatQuantity({
  quantity,
  unit,
}: Pick<ShoppingItem, 'quantity'> & { unit?: string | null }): string {
  return quantityFormat.format(quantity) + (unit ? ` ${unit}` : '');
}

/** A typed quantity after a tap on plus or minus. It stays as it is where it would reach zero. */
export function stepQuantity(typed: string, step: 1 | -1): string {
  const quantity = Number(readDecimal(typed, DECIMALS).value ?? 0) + step;
  return quantity > 0 ? formatQuantity({ quantity }) : typed;
}

const typedQuantity = z
  .string()
  .trim()
  .transform((typed, context) => {
    const { value, problem } = readDecimal(typed || '1', DECIMALS);
    if (problem) {
      const code = problem === 'notANumber' ? 'notAQuantity' : problem;
      addIssue(context, '', code, { decimals: DECIMALS });
    } else if (DECIMAL_OR_THOUSANDS.test(typed)) {
      const small = formatQuantity({ quantity: Number(value) });
      addIssue(context, '', 'unclearQuantity', { small, large: typed.replace(/\D/, '') });
    }
    return Number(value);
  });

/** The editor's fields, as typed. */
export const itemDraftSchema = z
  .object({ name: z.string(), quantity: typedQuantity, unit: z.string().trim() })
  .transform((draft): z.input<typeof shoppingItemSchema> => ({
    ...draft,
    unit: draft.unit || null,
  }))
  .pipe(shoppingItemSchema.pick({ name: true, quantity: true, unit: true }));

export type ItemFields = z.output<typeof itemDraftSchema>;

/** The inline form has one field for both: `1,5 kg`, `2x` or just `bunch`. */
export function splitQuantity(typed: string): { quantity: string; unit: string } {
  const [, quantity = '', unit = ''] = NUMBER_THEN_UNIT.exec(typed.trim()) ?? [];
  return { quantity, unit };
}
