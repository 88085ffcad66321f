import { formatDay, formatInstant } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';
import { formatQuantity } from '@/lib/shopping/item-draft';

type TextField =
  | 'title'
  | 'name'
  | 'question'
  | 'currency'
  | 'unit'
  | 'date'
  | 'due'
  | 'start'
  | 'address'
  | 'body'
  | 'note'
  | 'notes';

/** The fields, of whichever kind, that still mean something away from their group. */
type Readable = Partial<
  Record<TextField, string | null> & {
    amountMinor: number;
    quantity: number;
    allDay: boolean;
    options: { label: string }[];
  }
>;

export function nameIn({ title, name, question }: Readable): string | undefined {
  return title ?? name ?? question ?? undefined;
}

/** What was entered besides the name: the short facts on one line, then each longer text. */
export function detailsIn(fields: Readable): string {
  const { amountMinor, currency, quantity, unit, start, allDay, options = [] } = fields;
  const day = fields.date ?? fields.due ?? (allDay ? start?.slice(0, 10) : null);
  const facts = [
    amountMinor && currency && formatMoney(amountMinor, currency),
    quantity && formatQuantity({ quantity, unit }),
    day ? formatDay(day) : start && formatInstant(start),
  ];
  return [
    facts.filter(Boolean).join(' · '),
    ...options.map(({ label }) => label),
    fields.address,
    fields.body ?? fields.note ?? fields.notes,
  ]
    .filter(Boolean)
    .join('\n');
}
