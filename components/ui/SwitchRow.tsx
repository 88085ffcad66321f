import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { useAction } from '@/hooks/useAction';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Item } from './Item';

interface Props {
  label: string;
  /** For when the label alone does not say whose switch it is. */
  spokenLabel?: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  spokenLabel = label,
  hint,
  icon,
  onChange,
  ...props
}: Props & { onChange(value: boolean): void }): ReactNode {
  const { colors } = useTheme();
  // A browser's switch is smaller than a phone's unless it is given a size.
  const size = Platform.select({ web: { height: 26, width: 52 } });
  return (
    <Item
      title={label}
      subtitle={hint}
      leading={icon && <Icon name={icon} color="muted" />}
      trailing={
        <Switch
          {...props}
          aria-label={spokenLabel}
          color={colors.secondary}
          onValueChange={onChange}
          style={size}
        />
      }
    />
  );
}

/** Locked on the new value until the server confirms. If it does not, the switch reverts with a toast. */
export function SavingSwitch({
  value,
  disabled,
  save,
  ...props
}: Props & { save(value: boolean): Promise<unknown> }): ReactNode {
  const [wanted, setWanted] = useState(value);
  const { run, isRunning } = useAction(async (next: boolean) => {
    setWanted(next);
    await save(next);
  });
  return (
    <SwitchRow
      {...props}
      value={isRunning ? wanted : value}
      disabled={disabled || isRunning}
      onChange={run}
    />
  );
}
