import { getCalendars } from 'expo-localization';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorFrame } from '@/components/form/EditorFrame';
import { LoadState } from '@/components/ui/LoadState';
import { Notice } from '@/components/ui/Notice';
import { useGroup } from '@/context/GroupContext';
import type { Editing } from '@/hooks/useEditing';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { draftOf, duplicateDraft, type ExpenseDraft, newDraft } from '@/lib/expense-draft/draft';
import type { CheckedDraft } from '@/lib/expense-draft/draft-schema';
import { activeAmong } from '@/lib/expense-draft/split-draft';
import { formatDay, today } from '@/lib/format/dates';
import { showToast } from '@/lib/toast';
import { peopleInCost } from '@/shared/records/kinds/expenses';
import { scheduleIdOf } from '@/shared/records/kinds/schedules';

import { DraftEditor } from './DraftEditor';
import { DefaultSplitNotice } from './ExpenseNotices';
import { RepeatFields } from './RepeatFields';
import { useDraftForm } from './useDraftForm';

interface Props {
  editing: Editing<'expenses'>;
}

function ExpenseEditor({
  editing,
  initial,
  notice,
}: Props & { initial: ExpenseDraft; notice?: ReactNode }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { href } = useGroup();
  const { record, reopened } = editing;
  const editor = useDraftForm(initial, { keptIds: record && peopleInCost(record) });
  const scheduleWriter = useRecordWriter('schedules');
  const schedule = useRecords('schedules').byId.get(record ? scheduleIdOf(record) : '');
  const { kind, date } = editor.draft;
  // The phone makes the first of a series itself, unless that one's day is still to come.
  const postedThrough = editing.initial || date <= today() ? date : null;

  async function save({ repeat, ...expense }: CheckedDraft): Promise<boolean> {
    // Writing an untouched expense would undo what someone else has changed meanwhile.
    if (record && !reopened && !editor.isDirty) return true;
    if (!repeat) return editing.save(expense);
    if (postedThrough && !(await editing.save(expense))) return false;

    const timeZone = getCalendars()[0].timeZone ?? 'UTC';
    const fields = { ...expense, ...repeat, timeZone, postedThrough };
    const saved = await scheduleWriter.put(editing.id, fields);
    if (saved && !postedThrough) showToast(t('repeat.startsLater', { day: formatDay(date) }));
    return saved;
  }

  return (
    <DraftEditor
      title={t(`headings.${kind}.${record ? 'edit' : 'new'}`)}
      editing={editing}
      editor={editor}
      dateLabel={t('date')}
      repeatFields={!schedule && <RepeatFields editor={editor} postedThrough={postedThrough} />}
      onSave={save}
      onDelete={null}
    >
      {notice}
      {schedule?.nextDate && !schedule.deleted ? (
        <Notice
          tone="secondary"
          icon="repeat"
          message={t('repeat.onlyThisOne')}
          action={{
            label: t('repeat.editFuture'),
            onPress: () => router.navigate(href('expenses/edit-repeating', { id: schedule.id })),
          }}
        />
      ) : null}
    </DraftEditor>
  );
}

function DuplicateEditor({ editing, originalId }: Props & { originalId: string }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { group, members, href } = useGroup();
  const exit = useEditorExit(href('expenses'));
  const { byId, load } = useRecords('expenses');
  const original = byId.get(originalId);
  if (!original) {
    return (
      <EditorFrame title={t('headings.expense.new')} subtitle={group.name} exit={exit}>
        <LoadState load={load} />
      </EditorFrame>
    );
  }
  const named = peopleInCost(original);
  return (
    <ExpenseEditor
      editing={editing}
      initial={duplicateDraft(original, group, members, today())}
      notice={
        activeAmong(named, members).length < named.length && <Notice message={t('copyLeavesOut')} />
      }
    />
  );
}

export function ExpenseForm({ editing }: Props): ReactNode {
  const { copyOf, ...prefill } = useLocalSearchParams<{ copyOf?: string }>();
  const { group, members } = useGroup();
  const { initial } = editing;
  if (initial)
    return (
      <ExpenseEditor editing={editing} initial={draftOf(initial, initial.date, group.currency)} />
    );
  if (copyOf) return <DuplicateEditor editing={editing} originalId={copyOf} />;
  return (
    <ExpenseEditor
      editing={editing}
      initial={newDraft(group, members, today(), prefill)}
      notice={<DefaultSplitNotice />}
    />
  );
}
