import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkedDocuments } from '@/components/documents/LinkedDocuments';
import { GroupScreen } from '@/components/group/GroupScreen';
import { EventPlaces } from '@/components/map/EventPlaces';
import { PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LoadState } from '@/components/ui/LoadState';
import { ScreenBody } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { describeWhen } from '@/lib/calendar/event-words';
import { confirm } from '@/lib/confirm';
import { goBack } from '@/lib/navigation';
import type { Shown } from '@/lib/sync/overlay';

function EventActions({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { href } = useGroup();
  const writer = useRecordWriter('events');
  // It asks first, since an undo could not bring back what was linked to the event.
  const remove = useAction(async () => {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteHint'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    };
    if ((await confirm(question)) && (await writer.remove(id))) goBack(href('calendar'));
  });
  return (
    <>
      <IconButton icon="trash-outline" color="error" label={t('delete')} onPress={remove.run} />
      <IconButton
        icon="create-outline"
        label={t('editTitle')}
        onPress={() => router.push(href('calendar/edit', { id }))}
      />
    </>
  );
}

function EventDetail({ event }: { event: Shown<'events'> }): ReactNode {
  const { t } = useTranslation('calendar');
  const { group, nameOf } = useGroup();
  return (
    <ScreenBody>
      <Card>
        <Row>
          <IconDisc name="time-outline" />
          <Column fill gap="hair">
            <Text variant="strong">{describeWhen(event)}</Text>
            <Text variant="meta" color="muted">
              {t('addedBy', { name: nameOf(event.createdBy) })}
            </Text>
            {event.pending && <PendingBadge />}
          </Column>
        </Row>
        {event.notes ? <Text selectable>{event.notes}</Text> : null}
      </Card>
      {group.tools.includes('map') && <EventPlaces eventId={event.id} placeId={event.placeId} />}
      {group.tools.includes('documents') && <LinkedDocuments eventId={event.id} />}
    </ScreenBody>
  );
}

export function EventScreen(): ReactNode {
  const { t } = useTranslation('calendar');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: event, load } = useRecord('events', id);
  return (
    <GroupScreen
      title={event?.title ?? t('event')}
      parent="calendar"
      actions={event && <EventActions id={id} />}
    >
      {event ? <EventDetail event={event} /> : <LoadState load={load} />}
    </GroupScreen>
  );
}
