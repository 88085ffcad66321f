import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/layout';
import { describeIssue } from '@/lib/format/problems';
import { itemDraftSchema, type ItemFields, splitQuantity } from '@/lib/shopping/item-draft';
import { fieldIssues } from '@/shared/issues';

interface Props {
  nameInput: RefObject<TextInput | null>;
  /** Resolves with whether the item is safe on the device. */
  onAdd(fields: ItemFields): Promise<boolean>;
}

const BLANK = { name: '', quantity: '' };

export function AddItemRow({ nameInput, onAdd }: Props): ReactNode {
  const { t } = useTranslation('shopping');
  const [typed, setTyped] = useState(BLANK);
  const [problem, setProblem] = useState<string>();

  async function add(): Promise<void> {
    if (!typed.name.trim()) return nameInput.current?.focus();
    const { data, error } = itemDraftSchema.safeParse({
      name: typed.name,
      ...splitQuantity(typed.quantity),
    });
    if (error) return setProblem(fieldIssues(error).map(describeIssue).join(' '));
    // Cleared before the item is stored, so the next one can be typed straight away.
    setTyped(BLANK);
    nameInput.current?.focus();
    if (!(await onAdd(data))) setTyped(typed);
  }

  const inputFor = (name: keyof typeof BLANK): TextInputProps => ({
    value: typed[name],
    onChangeText(text) {
      setTyped((before) => ({ ...before, [name]: text }));
      setProblem(undefined);
    },
    enterKeyHint: 'done',
    // Both keep the keyboard up: the first on phones, the second in a browser.
    submitBehavior: 'submit',
    blurOnSubmit: false,
  });

  return (
    <Column gap="small" style={styles.form}>
      <Row gap="small">
        <Column fill>
          <TextField
            {...inputFor('name')}
            ref={nameInput}
            onSubmitEditing={add}
            label={t('name')}
            hideLabel
            placeholder={t('addPlaceholder')}
          />
        </Column>
        <View style={styles.quantity}>
          <TextField
            {...inputFor('quantity')}
            onSubmitEditing={add}
            label={t('quantity')}
            hideLabel
            placeholder={t('quantityPlaceholder')}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
        <IconButton icon="add" filled label={t('add')} onPress={add} />
      </Row>
      <FieldError message={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small },
  quantity: { width: 80 },
});
