import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { PickSheet, searchByTitle } from '@/components/ui/PickSheet';
import { useGroup } from '@/context/GroupContext';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { describeWhen } from '@/lib/calendar/event-words';
import { scheduleOf } from '@/lib/calendar/schedule';
import { today } from '@/lib/format/dates';
import type { CalendarEvent } from '@/shared/records/kinds/events';

interface Props extends FieldProps {
  /** What stands for no event. */
  noneText: string;
  value: string | null | undefined;
  onChange(eventId: string | null): void;
}

/** What is coming, soonest first, and then what is past, latest first. */
function likeliestFirst(events: readonly CalendarEvent[]): CalendarEvent[] {
  const day = today();
  const schedule = scheduleOf(events);
  return [
    ...schedule.filter(({ last }) => last >= day),
    ...schedule.filter(({ last }) => last < day).reverse(),
  ].map(({ event }) => event);
}

/** Shows nothing where there is no event to choose. */
export function EventField({ value, onChange, noneText, ...field }: Props): ReactNode {
  const { t } = useTranslation('calendar');
  const { group } = useGroup();
  const { records } = useRecords('events');
  const event = useRecord('events', value).record;
  const [isPicking, setPicking] = useState(false);
  if (!group.tools.includes('calendar') || records.length === 0) return null;

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        text={event?.title ?? noneText}
        onPress={() => setPicking(true)}
        onClear={event && (() => onChange(null))}
      />
      {isPicking && (
        <PickSheet
          title={field.label}
          searchLabel={t('search')}
          search={searchByTitle(likeliestFirst(records))}
          describe={describeWhen}
          iconOf={() => 'calendar-outline'}
          chosenId={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
