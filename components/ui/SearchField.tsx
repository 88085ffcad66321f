import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField(props: Props): ReactNode {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      {...props}
      hideLabel
      placeholder={label}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={20} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('actions.clear', { name: label })}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
