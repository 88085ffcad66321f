import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/context/ServicesContext';
import type { FieldsOf, InputOf } from '@/shared/records/kinds';
import { FEWEST_OPTIONS, MOST_OPTIONS } from '@/shared/records/kinds/polls';

export function OptionFields({
  control,
}: {
  control: Control<InputOf<'polls'>, unknown, FieldsOf<'polls'>>;
}): ReactNode {
  const { t } = useTranslation('polls');
  const { newId } = useServices();
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  return (
    <Field label={t('options')}>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <FormText
            key={id}
            control={control}
            name={`options.${index}.label`}
            label={t('option', { number })}
            placeholder={t('option', { number })}
            hideLabel
            trailing={
              fields.length > FEWEST_OPTIONS && (
                <IconButton
                  icon="remove-circle-outline"
                  color="muted"
                  label={t('removeOption', { number })}
                  onPress={() => remove(index)}
                />
              )
            }
          />
        );
      })}
      {fields.length < MOST_OPTIONS && (
        <Button
          label={t('addOption')}
          icon="add"
          look="tinted"
          compact
          onPress={() =>
            append({ id: newId(), label: '' }, { focusName: `options.${fields.length}.label` })
          }
        />
      )}
    </Field>
  );
}
