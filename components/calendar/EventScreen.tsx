import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkedDocuments } from '@/components/documents/LinkedDocuments';
import { DetailScreen } from '@/components/group/DetailScreen';
import { GroupScreen } from '@/components/group/GroupScreen';
import { EventPlaces } from '@/components/map/EventPlaces';
import { PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { LoadState } from '@/components/ui/LoadState';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useRecord } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { describeWhen } from '@/lib/calendar/event-words';
import { confirm } from '@/lib/confirm';

export function EventScreen(): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { group, href, myId, nameOf } = useGroup();
  const { record: event, load } = useRecord('events', id);
  const writer = useRecordWriter('events');

  // It asks first, since an undo could not bring back what was linked to the event.
  async function remove(): Promise<boolean> {
    const isSure = await confirm({
      title: t('deleteTitle'),
      message: t('deleteHint'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    return isSure && writer.remove(id);
  }

  if (!event) {
    return (
      <GroupScreen title={t('event')} parent="calendar">
        <LoadState load={load} />
      </GroupScreen>
    );
  }
  return (
    <DetailScreen
      title={event.title}
      kindName={t('event')}
      parent="calendar"
      editorHref={href('calendar/edit', { id })}
      onDelete={remove}
    >
      <Card>
        <Row>
          <IconDisc name="time-outline" />
          <Column fill gap="hair">
            <Text variant="strong">{describeWhen(event)}</Text>
            <Text variant="meta" color="muted">
              {t(event.createdBy === myId ? 'addedByMe' : 'addedBy', {
                name: nameOf(event.createdBy),
              })}
            </Text>
            {event.pending && <PendingBadge />}
          </Column>
        </Row>
        {event.notes ? <Text selectable>{event.notes}</Text> : null}
      </Card>
      {group.tools.includes('map') && <EventPlaces eventId={id} placeId={event.placeId} />}
      <LinkedDocuments eventId={id} />
    </DetailScreen>
  );
}
