import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { PickSheet } from '@/components/ui/PickSheet';
import { CURRENCIES } from '@/shared/money/currencies';
import { matcherFor } from '@/shared/search';

interface Props extends FieldProps {
  value: string;
  onChange(currency: string): void;
  disabled?: boolean;
}

export function CurrencyField({ value, onChange, ...field }: Props): ReactNode {
  const { t } = useTranslation('currencies');
  const [isPicking, setPicking] = useState(false);
  const nameOf = (code: string): string => t(`names.${code}`, code);

  function matching(text: string): { id: string; title: string }[] {
    const matches = matcherFor(text);
    const first = text.trim().toUpperCase() || value;
    return CURRENCIES.filter((code) => matches(`${code} ${nameOf(code)}`))
      .sort((a, b) => Number(b === first) - Number(a === first))
      .map((code) => ({ id: code, title: code }));
  }

  return (
    <>
      <PickerField
        {...field}
        icon="cash-outline"
        text={t('codeAndName', { code: value, name: nameOf(value) })}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <PickSheet
          title={field.label}
          searchLabel={t('search')}
          autoFocus
          search={matching}
          describe={({ id }) => nameOf(id)}
          chosenId={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
