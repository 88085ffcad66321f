import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { MomentField } from '@/components/form/MomentField';
import { RecordEditor } from '@/components/form/RecordEditor';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/context/ServicesContext';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useClock } from '@/hooks/useClock';
import type { Editing } from '@/hooks/useEditing';
import { useRecords } from '@/hooks/useRecords';
import { confirm } from '@/lib/confirm';
import { choicesIn, tally } from '@/lib/polls/tally';
import type { FieldsOf } from '@/shared/records/kinds';
import { FEWEST_OPTIONS, optionsToRenew, pollSchema } from '@/shared/records/kinds/polls';

import { OptionFields } from './OptionFields';
import { usePollVotes } from './usePollVotes';

function blankPoll(newId: () => string): FieldsOf<'polls'> {
  const options = Array.from({ length: FEWEST_OPTIONS }, () => ({ id: newId(), label: '' }));
  return { question: '', options, multi: false, closesAt: null, status: 'open' };
}

function thisTimeTomorrow(): string {
  return startOfHour(addDays(new Date(), 1)).toISOString();
}

/** Saves against the poll as it is now, since others vote on it and close it during an edit. */
function useSavePoll(editing: Editing<'polls'>): (fields: FieldsOf<'polls'>) => Promise<boolean> {
  const { t } = useTranslation('polls');
  const { newId } = useServices();
  const current = useRecords('polls').byId.get(editing.id);
  const votes = usePollVotes(editing.id);

  return async (fields) => {
    if (!current) return editing.save(fields);
    const toRenew = optionsToRenew(current, fields);
    const edited = {
      ...fields,
      status: current.status,
      options: fields.options.map((option) =>
        toRenew.includes(option) ? { ...option, id: newId() } : option,
      ),
    };
    const count = choicesIn(tally(current, votes)).length - choicesIn(tally(edited, votes)).length;
    const question = {
      title: t('dropVotesTitle', { count }),
      message: t('dropVotesHint'),
      confirmLabel: t('dropVotes'),
      destructive: true,
    };
    return (count <= 0 || (await confirm(question))) && editing.save(edited);
  };
}

export function PollForm({ editing }: { editing: Editing<'polls'> }): ReactNode {
  const { t } = useTranslation('polls');
  const { newId } = useServices();
  const [initial] = useState(() => editing.initial ?? blankPoll(newId));
  const form = useCheckedForm(pollSchema, initial);
  const save = useSavePoll(editing);
  const { control } = form;
  const multi = useController({ control, name: 'multi' }).field;
  const { field: closesAt, fieldState } = useController({ control, name: 'closesAt' });
  const hasPassed = useClock((now) =>
    Boolean(closesAt.value && closesAt.value <= now.toISOString()),
  );

  return (
    <RecordEditor
      title={t(editing.record ? 'editTitle' : 'newTitle')}
      editing={editing}
      form={form}
      onSave={save}
    >
      <FormText
        control={control}
        name="question"
        label={t('question')}
        autoFocus={!editing.initial}
      />
      <OptionFields control={control} />
      <SwitchRow label={t('multi')} value={Boolean(multi.value)} onChange={multi.onChange} />
      <SwitchRow
        label={t('closesByItself')}
        value={Boolean(closesAt.value)}
        onChange={(isOn) => closesAt.onChange(isOn ? thisTimeTomorrow() : null)}
      />
      {closesAt.value && (
        <MomentField
          dateLabel={t('closeDate')}
          timeLabel={t('closeTime')}
          error={fieldState.error?.message}
          value={closesAt.value}
          onChange={closesAt.onChange}
        />
      )}
      {hasPassed && <Notice message={t('closeDatePassed')} />}
    </RecordEditor>
  );
}
