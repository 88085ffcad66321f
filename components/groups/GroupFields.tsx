import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { CurrencyField } from '@/components/money/CurrencyField';
import { type CheckedForm, useCheckedForm } from '@/hooks/useCheckedForm';
import { type GroupSettings, groupSettingsSchema } from '@/shared/groups';

import { TypeField } from './TypeField';

type Details = Omit<GroupSettings, 'tools'>;
type DetailsForm = CheckedForm<Details, Details>;

const detailsSchema = groupSettingsSchema.omit({ tools: true });

export function useDetailsForm({ name, type, currency }: Details): DetailsForm {
  return useCheckedForm(detailsSchema, { name, type, currency });
}

interface Props {
  form: DetailsForm;
  autoFocus?: boolean;
  currencyLocked?: boolean;
}

export function GroupFields({ form: { control }, autoFocus, currencyLocked }: Props): ReactNode {
  const { t } = useTranslation('groups');
  const type = useController({ control, name: 'type' }).field;
  const currency = useController({ control, name: 'currency' }).field;
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t(`form.nameExample.${type.value}`)}
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="done"
      />
      <TypeField value={type.value} onChange={type.onChange} />
      <CurrencyField
        label={t('form.currency')}
        hint={t(currencyLocked ? 'form.currencyLocked' : 'form.currencyHint')}
        value={currency.value}
        onChange={currency.onChange}
        disabled={currencyLocked}
      />
    </>
  );
}
