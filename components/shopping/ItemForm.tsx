import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormText } from '@/components/form/FormText';
import { RecordEditor } from '@/components/form/RecordEditor';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { SPACE } from '@/constants/layout';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Editing } from '@/hooks/useEditing';
import { formatQuantity, itemDraftSchema, stepQuantity } from '@/lib/shopping/item-draft';

export function ItemForm({ editing }: { editing: Editing<'shopping'> }): ReactNode {
  const { t } = useTranslation('shopping');
  const { name = '', quantity = 1, unit, position, checked } = editing.initial ?? {};
  const form = useCheckedForm(itemDraftSchema, {
    name,
    quantity: formatQuantity({ quantity }),
    unit: unit ?? '',
  });
  const step = (by: 1 | -1): void =>
    form.setValue('quantity', stepQuantity(form.getValues('quantity'), by), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <RecordEditor
      title={t(editing.record ? 'editTitle' : 'add')}
      editing={editing}
      form={form}
      onSave={(fields) => editing.save({ ...fields, position, checked })}
    >
      <FormText control={form.control} name="name" label={t('name')} />
      <FormText
        control={form.control}
        name="quantity"
        label={t('quantity')}
        inputMode="decimal"
        selectTextOnFocus
        trailing={
          <Row gap="hair" style={styles.stepper}>
            <IconButton icon="remove" label={t('less')} onPress={() => step(-1)} />
            <IconButton icon="add" label={t('more')} onPress={() => step(1)} />
          </Row>
        }
      />
      <FormText
        control={form.control}
        name="unit"
        label={t('unit')}
        placeholder={t('unitPlaceholder')}
        autoCapitalize="none"
      />
    </RecordEditor>
  );
}

const styles = StyleSheet.create({
  stepper: { marginEnd: -SPACE.small },
});
