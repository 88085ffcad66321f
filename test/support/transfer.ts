import type { Seat } from '@/dev/person';
import type { ImportSummary } from '@/shared/transfer/import';

export function importFile(
  seat: Seat,
  content: string | Buffer,
  options?: object | string,
  query = {},
) {
  const body = new FormData();
  if (options)
    body.append('options', typeof options === 'string' ? options : JSON.stringify(options));
  body.append('file', new Blob([content]), 'export.csv');
  return seat.api.call<ImportSummary>({
    method: 'POST',
    path: `${seat.path}/import`,
    query,
    body,
    timeoutMs: 60_000,
  });
}
