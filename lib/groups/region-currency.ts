import currencyOfRegion from 'country-to-currency';
import { getLocales } from 'expo-localization';

import { isCurrency } from '@/shared/money/currencies';

const CURRENCY_OF_REGION: Record<string, string | undefined> = currencyOfRegion;

/** A phone names its region's currency. A browser names only the region. */
export function regionCurrency(): string {
  return (
    getLocales()
      .map(
        ({ currencyCode, regionCode }) =>
          currencyCode ?? CURRENCY_OF_REGION[regionCode ?? ''] ?? '',
      )
      .find(isCurrency) ?? 'USD'
  );
}
