import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { CATEGORY_LOOKS, type Spot } from './spot';

interface Props {
  spot: Spot;
  /** Its place on an itinerary. */
  number?: number;
  pending?: boolean;
  /** Never cut short, and it can be copied. */
  wholeAddress?: boolean;
  trailing?: ReactNode;
  onPress?(): void;
}

/** A place as a line of a list, beside the pin that it has on the map. */
export function SpotItem({
  spot,
  number,
  pending = spot.pending,
  wholeAddress,
  ...props
}: Props): ReactNode {
  const { t } = useTranslation('map');
  const { colors, seriesColor } = useTheme();
  const { icon, series } = CATEGORY_LOOKS[spot.category];
  const subtitle = spot.address ?? t(spot.unsaved ? 'coordinates' : `categories.${spot.category}`);
  return (
    <Item
      {...props}
      title={spot.name}
      subtitle={wholeAddress ? undefined : subtitle}
      pending={pending}
      leading={
        <View
          style={[styles.pin, { backgroundColor: number ? colors.primary : seriesColor(series) }]}
        >
          {number ? (
            <Text variant="label" color="onFill" allowFontScaling={false}>
              {number}
            </Text>
          ) : (
            <Icon name={icon} size={18} color="onFill" />
          )}
        </View>
      }
    >
      {wholeAddress && (
        <Text variant="meta" color="muted" selectable>
          {subtitle}
        </Text>
      )}
    </Item>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
