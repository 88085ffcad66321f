import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Item } from '@/components/ui/Item';
import { LinkLine } from '@/components/ui/LinkLine';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useRecord } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import { describeHours, describeWhen } from '@/lib/calendar/event-words';
import type { Shown } from '@/lib/sync/overlay';

/** Under a heading for `day`, it gives only that day's hours. */
export function EventCard({ event, day }: { event: Shown<'events'>; day?: string }): ReactNode {
  const { group, href } = useGroup();
  const { colors } = useTheme();
  const place = useRecord('places', event.placeId).record;
  return (
    <Card style={styles.card} onPress={() => router.navigate(href(`calendar/${event.id}`))}>
      <View
        style={[styles.stripe, { backgroundColor: colors[event.allDay ? 'secondary' : 'primary'] }]}
      />
      <Item
        title={event.title}
        subtitle={day ? describeHours(event, day) : describeWhen(event)}
        pending={event.pending}
      >
        {place && group.tools.includes('map') && (
          <LinkLine icon="location-outline" name={place.name} />
        )}
      </Item>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.between, paddingStart: SPACE.gutter, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, start: 0, width: SPACE.tight },
});
