import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useGroup } from '@/context/GroupContext';
import type { Editing } from '@/hooks/useEditing';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { confirm } from '@/lib/confirm';
import { scheduleDraft } from '@/lib/expense-draft/draft';
import type { FieldsOf } from '@/shared/records/kinds';
import { pauseOf, scheduleSchema } from '@/shared/records/kinds/schedules';

import { DraftEditor } from './DraftEditor';
import { RepeatFields } from './RepeatFields';
import { useDraftForm } from './useDraftForm';

interface Props {
  editing: Editing<'schedules'>;
}

function ScheduleEditor({
  editing,
  schedule,
}: Props & { schedule: FieldsOf<'schedules'> }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { group, members, nameOf } = useGroup();
  const writer = useRecordWriter('schedules');
  const editor = useDraftForm(scheduleDraft(schedule, group.currency), { schedule });
  const pause = editing.record && pauseOf(editing.record, group.currency, members);

  async function stop(): Promise<boolean> {
    const confirmed = await confirm({
      title: t('repeating.stopTitle'),
      message: t('repeating.stopHint'),
      confirmLabel: t('repeating.stop'),
      destructive: true,
    });
    return confirmed && writer.remove(editing.id);
  }

  return (
    <DraftEditor
      title={t('repeating.editTitle')}
      editing={editing}
      editor={editor}
      dateLabel={t('repeating.nextDate')}
      repeatFields={
        <RepeatFields editor={editor} postedThrough={schedule.postedThrough} schedule={schedule} />
      }
      onSave={({ repeat, ...cost }) =>
        editing.save(scheduleSchema.parse({ ...schedule, ...cost, ...repeat }))
      }
      onDelete={stop}
    >
      {pause ? (
        <Notice
          icon="pause-circle-outline"
          message={t(`pause.${pause.reason}.mend`, { name: nameOf(pause.memberId) })}
        />
      ) : (
        <Notice tone="muted" message={t('repeating.futureOnly')} />
      )}
    </DraftEditor>
  );
}

/** A repeating expense begins in the expense editor, so this one only changes or stops it. */
export function ScheduleForm({ editing }: Props): ReactNode {
  const { href } = useGroup();
  return editing.initial ? (
    <ScheduleEditor editing={editing} schedule={editing.initial} />
  ) : (
    <Redirect href={href('expenses/edit', { repeat: 'monthly' })} />
  );
}
