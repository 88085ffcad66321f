import {
  type ReactNode,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { CATEGORY_ICONS } from '@/constants/icons';
import { useRecords } from '@/hooks/useRecords';
import { type KnownTitle, knownTitles, matchTitles } from '@/lib/expense-draft/earlier-expenses';
import type { Category } from '@/shared/records/kinds/expenses';

import type { DraftForm } from './useDraftForm';

interface Props {
  editor: DraftForm;
  /** Hears the category that the typed title had before, or that it is a new title. */
  onRecognise(category: Category | undefined): void;
  onPick(suggestion: KnownTitle): void;
}

export function TitleField({ editor: { form }, onRecognise, onPick }: Props): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'title' });
  // A long ledger is gone through after the editor has appeared.
  const records = useDeferredValue(useRecords('expenses').records, []);
  const known = useMemo(() => knownTitles(records), [records]);
  const [startsEmpty] = useState(value === '');
  const [wasTyped, setTyped] = useState(false);
  const { same, suggestions } = matchTitles(known, wasTyped ? value : '');

  // The earlier titles may arrive after the last key.
  const recognise = useEffectEvent(onRecognise);
  const category = same?.category;
  useEffect(() => {
    if (wasTyped) recognise(category);
  }, [wasTyped, category]);

  function type(title: string): void {
    onChange(title);
    setTyped(true);
  }

  function pick(suggestion: KnownTitle): void {
    onPick(suggestion);
    setTyped(false);
    form.setFocus('amount');
  }

  return (
    <Column gap="small">
      <TextField
        ref={ref}
        label={t('title')}
        placeholder={t('titleExample')}
        value={value}
        error={fieldState.error?.message}
        autoFocus={startsEmpty}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={type}
        onBlur={onBlur}
        onSubmitEditing={() => form.setFocus('amount')}
      />
      {suggestions.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          <Row gap="small" role="group" aria-label={t('earlierTitles')}>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion.folded}
                label={suggestion.title}
                icon={CATEGORY_ICONS[suggestion.category]}
                onPress={() => pick(suggestion)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
    </Column>
  );
}
