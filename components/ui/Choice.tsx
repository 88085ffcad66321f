import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  disabled?: boolean;
}

/** One of several, as chips that wrap. */
export function ChipChoice<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: Props<Value>): ReactNode {
  return (
    <Field {...field}>
      <Row wrap gap="small" role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** One of two to four, side by side. */
export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const chosen = { backgroundColor: colors.card, borderColor: colors.primary };
  return (
    <Field {...field}>
      <Row
        gap="hair"
        role="radiogroup"
        aria-label={field.label}
        style={[styles.track, { backgroundColor: colors.inset }]}
      >
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={selected}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, selected && chosen]}
            >
              <Text variant="label" color={selected ? 'primary' : 'muted'} centered>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'stretch', borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
