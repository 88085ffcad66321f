import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/layout';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ControlBox } from './TextField';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  /** The chosen value in words, or what stands for none. */
  text: string;
  icon: IconName;
  onPress(): void;
  onClear?(): void;
  disabled?: boolean;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  text,
  icon,
  onPress,
  onClear,
  disabled,
  ...field
}: Props): ReactNode {
  const { t } = useTranslation();
  function open(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Field {...field}>
      <ControlBox error={field.error}>
        <Touchable
          label={t('labelAndValue', { label: field.label, value: text })}
          onPress={open}
          disabled={disabled}
          style={styles.value}
        >
          <Icon name={icon} size={20} color="muted" />
          <Text numberOfLines={2} style={styles.text}>
            {text}
          </Text>
        </Touchable>
        {onClear && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('actions.clear', { name: field.label })}
            onPress={onClear}
          />
        )}
      </ControlBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  text: { flex: 1 },
});
