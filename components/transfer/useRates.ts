import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { describeIssue } from '@/lib/format/problems';
import { RATE_DECIMALS } from '@/shared/money/convert';
import { readRate } from '@/shared/money/rate-text';
import type { ImportSummary } from '@/shared/transfer/import';

import { type ChosenFile, DRY_RUN, useImportRequest } from './useImportRequest';

export interface Rates {
  fields: { currency: string; text: string; problem: string | undefined }[];
  type(currency: string, text: string): void;
  /** Null until every currency has a sound rate. */
  values: Record<string, string> | null;
  /** The preview at these rates, once the server has made it. */
  summary: ImportSummary | undefined;
  error: Error | null;
  retry(): void;
}

// Each preview sends the whole file again.
const TYPING_PAUSE_MS = 500;

export function useRates({ file, summary }: ChosenFile): Rates {
  const request = useImportRequest();
  const [typed, setTyped] = useState<Record<string, string>>({});

  const rates: Record<string, string> = {};
  const fields = summary.otherCurrencies.map((currency) => {
    const text = typed[currency] ?? '';
    const { value, problem: code } = readRate(text);
    if (value) rates[currency] = value;
    return {
      currency,
      text,
      problem: code && describeIssue({ code, params: { decimals: RATE_DECIMALS } }),
    };
  });
  const isComplete = fields.every(({ problem }) => !problem);

  const { data, error, refetch } = useQuery({
    queryKey: ['import-preview', file.uri, rates],
    enabled: isComplete && fields.length > 0,
    gcTime: 0,
    async queryFn({ signal }) {
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      return signal.aborted ? summary : request(file, { rates }, DRY_RUN);
    },
  });
  return {
    fields,
    type: (currency, text) => setTyped((held) => ({ ...held, [currency]: text })),
    values: isComplete ? rates : null,
    summary: fields.length > 0 ? data : summary,
    error,
    retry: () => void refetch(),
  };
}
