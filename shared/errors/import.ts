import type { ErrorTable } from './table';

export const IMPORT_ERRORS = {
  import_not_utf8: [400, 'The file is not UTF-8 text. Save it as CSV UTF-8.'],
  import_not_ledger: [
    400,
    'The file is not a Splitwise export. Its columns must be date, description, category, cost, currency, then one per person, with entries below.',
  ],
  import_nothing: [400, 'No row of the file moves a balance.'],
  import_cut_short: [400, 'The file is cut short.'],
  import_bad_quote: [400, 'A quotation mark is misplaced.'],
  import_cell_count: [400, 'The cells do not line up with the header.'],
  import_bad_date: [400, 'The date cannot be read. See details.value.'],
  import_bad_amount: [400, 'An amount cannot be read. See details.column and details.value.'],
  import_empty_cell: [400, 'An amount is missing. See details.column.'],
  import_bad_currency: [400, 'The currency is not a three-letter code. See details.value.'],
  import_cost_too_small: [400, 'People owe more than the cost.'],
  import_cost_too_large: [400, "The cost is over the largest amount in the group's currency."],
  import_totals_differ: [400, 'The total disagrees with the sum of the rows. See details.column.'],
  import_date_order: [
    400,
    'Every date fits both day-first and month-first. Set options.dateOrder to "dayFirst" or "monthFirst".',
  ],
  import_rate_missing: [400, 'A currency needs a rate in options.rates. See details.currency.'],
  import_too_many_people: [400, 'The file names more people than a group can hold.'],
  import_row_too_wide: [400, 'More people share the cost than one expense can name.'],
  import_too_many_rows: [400, 'The file has more expenses or repayments than a group can hold.'],
  import_not_empty: [
    409,
    'The group already has expenses or repayments. Rows have no ids, so an import could double them.',
  ],
} as const satisfies ErrorTable;
