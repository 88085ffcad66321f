import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { List } from '@/components/ui/List';
import { SPACE } from '@/constants/layout';
import { useRecords } from '@/hooks/useRecords';
import { searchPlaces } from '@/shared/place-search';

import type { Spot } from './spot';
import { SpotItem } from './SpotItem';

export function PlaceList({ onPick }: { onPick(spot: Spot): void }): ReactNode {
  const { t } = useTranslation('map');
  const { records, load } = useRecords('places');
  const places = useMemo(() => searchPlaces(records, ''), [records]);
  return (
    <List
      bare
      load={load}
      items={places}
      renderItem={(place) => (
        <Card style={styles.place} onPress={() => onPick(place)}>
          <SpotItem spot={place} />
        </Card>
      )}
      footer={
        places.length === 0 ? (
          <Card>
            <Item
              leading={<IconDisc name="location-outline" />}
              title={t('emptyTitle')}
              subtitle={t('emptyHint')}
            />
          </Card>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  place: {
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.between,
    marginBottom: SPACE.tight,
  },
});
