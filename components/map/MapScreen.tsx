import { router } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ToolScreen } from '@/components/group/GroupScreen';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import { useNextAdded } from '@/hooks/useNextAdded';
import { useRecords } from '@/hooks/useRecords';
import { formatCoordinates } from '@/lib/map/coordinates';
import type { Focus } from '@/lib/map/messages';
import { askForPosition, positionIfPermitted } from '@/lib/map/my-position';
import type { Position } from '@/shared/records/kinds/places';

import { MapView } from './MapView';
import { PlaceList } from './PlaceList';
import { SearchOverMap } from './SearchOverMap';
import type { Spot } from './spot';
import { SpotCard } from './SpotCard';

function Selection({ spot, onClose }: { spot: Spot; onClose(): void }): ReactNode {
  const { t } = useTranslation('map');
  const { href } = useGroup();
  const edit = (): void => router.navigate(href('map/edit', { id: spot.id }));

  function save(): void {
    const name = spot.unsaved === 'town' ? spot.name : '';
    router.navigate(
      href('map/edit', { at: formatCoordinates(spot), name, address: spot.address ?? '' }),
    );
    onClose();
  }

  const action = spot.unsaved
    ? { label: t('savePlace'), onPress: save }
    : { label: t('editTitle'), onPress: edit };
  return (
    <ScrollView contentContainerStyle={styles.selection}>
      <SpotCard spot={spot} action={action} onClose={onClose} />
    </ScrollView>
  );
}

export function MapScreen(): ReactNode {
  const { t } = useTranslation('map');
  const { href } = useGroup();
  const { records, byId } = useRecords('places');
  const [focus, setFocus] = useState<Focus>({ on: 'aroundMe' });
  const [me, setMe] = useState<Position | null>(null);
  const [picked, setPicked] = useState<Spot>();
  const stored = picked && byId.get(picked.id);
  const selected = stored?.deleted ? undefined : (stored ?? picked);
  const spots = useMemo(
    () => (picked && !stored ? [...records, picked] : records),
    [records, picked, stored],
  );

  useEffect(() => void positionIfPermitted().then(setMe), []);
  const locate = useAction(async () => {
    const position = await askForPosition();
    setMe(position);
    if (position) setFocus({ on: 'me' });
  });

  function goTo(spot: Spot): void {
    setPicked(spot);
    setFocus({ on: 'selected' });
  }

  const expectPlace = useNextAdded('places', goTo);
  function add(): void {
    expectPlace();
    router.navigate(href('map/edit'));
  }

  return (
    <ToolScreen
      tool="map"
      add={{ label: t('add'), onPress: add }}
      actions={
        <Button
          label={t('itinerary.title')}
          icon="trail-sign-outline"
          look="plain"
          compact
          style={styles.itinerary}
          onPress={() => router.navigate(href('map/itinerary'))}
        />
      }
    >
      <View style={styles.body}>
        <SearchOverMap ground="page" onPick={goTo}>
          <MapView
            style={styles.map}
            spots={spots}
            selectedId={selected?.id}
            me={me}
            focus={focus}
            onSelect={(id) => setPicked(byId.get(id) ?? picked)}
            onHold={(position) =>
              router.navigate(href('map/edit', { at: formatCoordinates(position) }))
            }
            onLocate={locate.run}
          />
          <View style={styles.below}>
            {selected ? (
              <Selection key={selected.id} spot={selected} onClose={() => setPicked(undefined)} />
            ) : (
              <PlaceList onPick={goTo} />
            )}
          </View>
        </SearchOverMap>
      </View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.tight },
  itinerary: { marginEnd: -SPACE.between },
  map: { flex: 3, minHeight: 204 },
  below: { flex: 2 },
  selection: { paddingVertical: SPACE.small },
});
