import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventField } from '@/components/calendar/EventField';
import { GroupScreen } from '@/components/group/GroupScreen';
import { Card } from '@/components/ui/Card';
import { DragList } from '@/components/ui/DragList';
import { IconButton } from '@/components/ui/IconButton';
import { LoadState } from '@/components/ui/LoadState';
import { Column, Row } from '@/components/ui/Stack';
import { SPACE } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useRecord } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { positionBetween } from '@/shared/positions';

import { MapView } from './MapView';
import { PlacePicker } from './PlacePicker';
import { SpotItem } from './SpotItem';
import { orderOf, useItinerary, type Visit } from './useItinerary';

function StopCard({
  visit: { id, place, pending },
  number,
  handle,
}: {
  visit: Visit;
  number: number;
  handle: ReactNode;
}): ReactNode {
  const { t } = useTranslation('map');
  const writer = useRecordWriter('stops');
  return (
    <Card style={styles.stop}>
      <SpotItem
        spot={place}
        number={number}
        pending={pending}
        trailing={
          <Row gap="hair">
            <IconButton
              icon="remove-circle-outline"
              color="muted"
              label={t('itinerary.remove', { name: place.name })}
              onPress={() => void writer.removeWithUndo([id], t('itinerary.removed'))}
            />
            {handle}
          </Row>
        }
      />
    </Card>
  );
}

function renderStop(visit: Visit, handle: ReactNode, index: number): ReactElement {
  return <StopCard visit={visit} number={index + 1} handle={handle} />;
}

function nameOf({ place }: Visit): string {
  return place.name;
}

export function ItineraryScreen(): ReactNode {
  const { t } = useTranslation('map', { keyPrefix: 'itinerary' });
  const { newId } = useServices();
  const eventId = useLocalSearchParams<{ eventId?: string }>().eventId || null;
  const { record: event, load: eventLoad } = useRecord('events', eventId);
  const { visits, load } = useItinerary(eventId);
  const places = useMemo(() => visits.map(({ place }) => place), [visits]);
  const writer = useRecordWriter('stops');
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);

  function addStop(placeId: string): void {
    const order = positionBetween(visits.at(-1)?.order, undefined);
    void writer.put(newId(), { eventId, placeId, order });
  }

  if (eventId && !event) {
    return (
      <GroupScreen title={t('title')} parent="map">
        <LoadState load={eventLoad} />
      </GroupScreen>
    );
  }
  return (
    <GroupScreen title={t('title')} parent="map" add={{ label: t('add'), onPress: pick }}>
      <Column fill={visits.length > 0} style={styles.above}>
        <EventField
          label={t('event')}
          hideLabel
          noneText={t('wholeTrip')}
          value={eventId}
          onChange={(id) => router.setParams({ eventId: id ?? undefined })}
        />
        {visits.length > 0 && <MapView key={eventId} style={styles.map} spots={places} isRoute />}
      </Column>
      <Column fill>
        <DragList
          load={load}
          items={visits}
          renderItem={renderStop}
          labelOf={nameOf}
          positionOf={orderOf}
          onPlace={(id, order) => void writer.patch(id, { order })}
          empty={{
            icon: 'trail-sign-outline',
            title: t('emptyTitle'),
            hint: t('emptyHint'),
            action: { label: t('emptyAction'), onPress: pick },
          }}
        />
      </Column>
      <PlacePicker
        visible={picking}
        title={t('add')}
        onPick={addStop}
        onClose={() => setPicking(false)}
      />
    </GroupScreen>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tight },
  map: { flex: 1 },
  stop: { paddingVertical: SPACE.small, paddingStart: SPACE.between, paddingEnd: SPACE.tight },
});
