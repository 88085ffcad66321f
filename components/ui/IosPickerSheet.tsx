import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import type { PickerSheetProps } from './DateField';
import { Sheet } from './Sheet';

export function IosPickerSheet({
  mode,
  title,
  value,
  onPick,
  onClose,
}: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [picked, setPicked] = useState(value);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={picked}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setPicked(date)}
        style={styles.picker}
      />
      <Button label={t('actions.done')} onPress={() => onPick(picked)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
