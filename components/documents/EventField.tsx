import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui/PickerField';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { dayOf, formatDay, today } from '@/lib/format/dates';
import { ascending } from '@/shared/order';
import { type CalendarEvent } from '@/shared/records/kinds/events';

import { PickSheet } from './PickSheet';
import { useLinked } from './useDocuments';

interface Props {
  value: string | null | undefined;
  onChange(eventId: string | null): void;
}

/** What is coming, soonest first, and then what is past, latest first. */
function likeliestFirst(events: readonly CalendarEvent[]): CalendarEvent[] {
  const now = today();
  const inOrder = [...events].sort((a, b) => ascending(a.start, b.start));
  return [
    ...inOrder.filter(({ end }) => end >= now),
    ...inOrder.filter(({ end }) => end < now).reverse(),
  ];
}

/** Shows nothing where there is no event to choose. */
export function EventField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const { group } = useGroup();
  const { records } = useRecords('events');
  const event = useLinked('events', value);
  const [isPicking, setPicking] = useState(false);
  if (!group.tools.includes('calendar') || records.length === 0) return null;

  return (
    <>
      <PickerField
        label={t('event.label')}
        icon="calendar-outline"
        text={event?.title ?? t('event.none')}
        onPress={() => setPicking(true)}
        onClear={event && (() => onChange(null))}
      />
      {isPicking && (
        <PickSheet
          title={t('event.label')}
          searchLabel={t('event.search')}
          entries={likeliestFirst(records)}
          describe={({ start }) => formatDay(dayOf(new Date(start)))}
          chosenId={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
