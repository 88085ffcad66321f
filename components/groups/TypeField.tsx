import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GROUP_ICONS } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { GROUP_TYPES, type GroupType } from '@/shared/groups';

interface Props {
  value: GroupType;
  onChange(type: GroupType): void;
}

export function TypeField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { colors } = useTheme();
  const chosen = { backgroundColor: colors.secondaryTint, borderColor: colors.secondary };
  const plain = { backgroundColor: colors.card, borderColor: colors.hairline };
  return (
    <Field label={t('form.type')}>
      <Row gap="small" role="radiogroup" aria-label={t('form.type')}>
        {GROUP_TYPES.map((type) => {
          const selected = type === value;
          const color = selected ? 'secondary' : 'muted';
          const label = t(`common:groupTypes.${type}`);
          return (
            <Touchable
              key={type}
              role="radio"
              label={label}
              aria-checked={selected}
              onPress={() => onChange(type)}
              style={[styles.tile, selected ? chosen : plain]}
            >
              <Icon name={GROUP_ICONS[type]} size={24} color={color} />
              <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.tight,
    paddingVertical: SPACE.between,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
