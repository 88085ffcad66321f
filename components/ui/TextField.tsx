import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { Field, type FieldProps } from './Field';
import { Row } from './Stack';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The outlined box that text fields and pickers share. */
export function ControlBox({
  error,
  focused,
  children,
}: {
  error?: string;
  focused?: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const borderColor = error ? colors.error : focused ? colors.secondary : colors.edge;
  return (
    <Row
      gap="small"
      style={[
        styles.box,
        { borderColor, backgroundColor: colors.card },
        focused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {children}
    </Row>
  );
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <ControlBox error={error} focused={focused}>
        {leading}
        <TextInput
          {...props}
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, props.multiline && styles.multiline, style]}
        />
        {trailing}
      </ControlBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 50,
    paddingHorizontal: SPACE.between,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  // The box around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: SPACE.between, textAlignVertical: 'top' },
});
