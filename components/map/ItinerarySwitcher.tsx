import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Item } from '@/components/ui/Item';
import { List } from '@/components/ui/List';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { describeWhen } from '@/lib/calendar/event-words';
import { descending } from '@/shared/order';
import type { CalendarEvent } from '@/shared/records/kinds/events';

interface Props {
  /** With no event, the itinerary is the whole trip's. */
  event: CalendarEvent | undefined;
  onChange(eventId: string | undefined): void;
}

export function ItinerarySwitcher({ event, onChange }: Props): ReactNode {
  const { t } = useTranslation('map', { keyPrefix: 'itinerary' });
  const { tools } = useGroup().group;
  const { records } = useRecords('events');
  const events = useMemo(
    () => [...records].sort((a, b) => descending(a.start, b.start)),
    [records],
  );
  const [open, setOpen] = useState(false);
  if (!tools.includes('calendar') || events.length === 0) return null;

  function choose(eventId?: string): void {
    setOpen(false);
    onChange(eventId);
  }

  return (
    <>
      <PickerField
        label={t('for')}
        hideLabel
        icon="swap-horizontal"
        text={event?.title ?? t('wholeTrip')}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={open} title={t('for')} onClose={() => setOpen(false)}>
        <List
          bare
          items={events}
          header={<Item title={t('wholeTrip')} onPress={() => choose()} />}
          renderItem={(other) => (
            <Item
              title={other.title}
              subtitle={describeWhen(other)}
              onPress={() => choose(other.id)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
