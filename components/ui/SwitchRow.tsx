import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { TOUCH_SIZE } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  /** For when the label alone does not say whose switch it is. */
  spokenLabel?: string;
  hint?: string;
  icon?: IconName;
  /** Small type, for a switch under a title of its own. */
  quiet?: boolean;
  value: boolean;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  spokenLabel = label,
  hint,
  icon,
  quiet,
  onChange,
  ...props
}: Props & { onChange(value: boolean): void }): ReactNode {
  const { colors } = useTheme();
  // A browser's switch is smaller than a phone's unless it is given a size.
  const size = Platform.select({ web: { height: 26, width: 52 } });
  return (
    <Row style={{ minHeight: TOUCH_SIZE }}>
      {icon && <Icon name={icon} color="muted" />}
      <Column fill gap="hair">
        <Text variant={quiet ? 'meta' : 'strong'} color={quiet ? 'muted' : 'text'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="meta" color="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Switch
        {...props}
        aria-label={spokenLabel}
        color={colors.secondary}
        onValueChange={onChange}
        style={size}
      />
    </Row>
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
