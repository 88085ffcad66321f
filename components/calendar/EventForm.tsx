import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { MomentField } from '@/components/form/MomentField';
import { RecordEditor } from '@/components/form/RecordEditor';
import { PlaceField } from '@/components/map/PlaceField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useGroup } from '@/context/GroupContext';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Editing } from '@/hooks/useEditing';
import {
  draftOfEvent,
  endAfterMove,
  eventDraftSchema,
  newEventDraft,
} from '@/lib/calendar/event-draft';
import { today } from '@/lib/format/dates';
import { day } from '@/shared/fields';

/** A new event starts on the route's `day`, or today. */
export function EventForm({ editing }: { editing: Editing<'events'> }): ReactNode {
  const { t } = useTranslation('calendar');
  const { tools } = useGroup().group;
  const firstDay = day.catch(today).parse(useLocalSearchParams().day);
  const form = useCheckedForm(
    eventDraftSchema,
    editing.initial ? draftOfEvent(editing.initial) : newEventDraft(firstDay, new Date()),
  );
  const { control } = form;
  const allDay = useController({ control, name: 'allDay', rules: { deps: 'end' } }).field;
  const place = useController({ control, name: 'placeId' }).field;
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });

  function moveStart(instant: string): void {
    const movedEnd = endAfterMove(form.getValues(), instant);
    start.field.onChange(instant);
    end.field.onChange(movedEnd);
  }

  return (
    <RecordEditor
      title={t(editing.record ? 'editTitle' : 'newTitle')}
      editing={editing}
      form={form}
      onSave={editing.save}
      onDelete={null}
    >
      <FormText control={control} name="title" label={t('title')} autoFocus={!editing.initial} />
      <SwitchRow label={t('allDay')} value={allDay.value} onChange={allDay.onChange} />
      <MomentField
        dateLabel={t('startDate')}
        timeLabel={allDay.value ? undefined : t('startTime')}
        error={start.fieldState.error?.message}
        value={start.field.value}
        onChange={moveStart}
      />
      <MomentField
        dateLabel={t('endDate')}
        timeLabel={allDay.value ? undefined : t('endTime')}
        error={end.fieldState.error?.message}
        value={end.field.value}
        onChange={end.field.onChange}
      />
      {tools.includes('map') && (
        <PlaceField label={t('place')} value={place.value} onChange={place.onChange} />
      )}
      <FormText control={control} name="notes" label={t('notes')} multiline optional />
    </RecordEditor>
  );
}
