import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { List } from '@/components/ui/List';
import { PickerField } from '@/components/ui/PickerField';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { CURRENCIES } from '@/shared/money/currencies';
import { matcherFor } from '@/shared/search';

interface Props extends FieldProps {
  value: string;
  onChange(currency: string): void;
  disabled?: boolean;
}

export function CurrencyField({ value, onChange, ...field }: Props): ReactNode {
  const { t } = useTranslation('currencies');
  const [query, setQuery] = useState<string | null>(null);
  const nameOf = (code: string): string => t(`names.${code}`, code);
  const close = (): void => setQuery(null);

  function matching(text: string): { id: string }[] {
    const matches = matcherFor(text);
    const first = text.trim().toUpperCase() || value;
    return CURRENCIES.filter((code) => matches(`${code} ${nameOf(code)}`))
      .sort((a, b) => Number(b === first) - Number(a === first))
      .map((id) => ({ id }));
  }

  function pick(code: string): void {
    close();
    onChange(code);
  }

  return (
    <>
      <PickerField
        {...field}
        icon="cash-outline"
        text={t('codeAndName', { code: value, name: nameOf(value) })}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <Sheet visible tall title={field.label} onClose={close}>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} autoFocus />
          <List
            bare
            items={matching(query)}
            empty={{ icon: 'search', title: t('noMatchTitle'), hint: t('noMatchHint') }}
            renderItem={({ id }) => (
              <Item
                title={id}
                subtitle={nameOf(id)}
                trailing={id === value && <Icon name="checkmark" color="secondary" />}
                onPress={() => pick(id)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
