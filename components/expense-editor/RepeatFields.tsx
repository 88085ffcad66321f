import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/ui/Choice';
import { DateField } from '@/components/ui/DateField';
import { Notice } from '@/components/ui/Notice';
import { recurrenceOf } from '@/lib/expense-draft/draft-schema';
import { formatDay, today } from '@/lib/format/dates';
import { dueDays, FREQUENCIES, nextDay, type Recurrence } from '@/shared/money/recurrence';
import type { FieldsOf } from '@/shared/records/kinds';

import type { DraftForm } from './useDraftForm';

interface Props {
  editor: DraftForm;
  /** The day of the latest one that exists once this is saved. */
  postedThrough: string | null;
  /** The repeating expense being edited. It is stopped by deleting it, so it has no "Never". */
  schedule?: FieldsOf<'schedules'>;
}

/** Says what saving sets off, above all when a date in the past brings several at once. */
function WhatFollows({
  recurrence,
  postedThrough,
}: Pick<Props, 'postedThrough'> & { recurrence: Recurrence }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const next = nextDay(recurrence, postedThrough);
  if (!next) return <Notice message={t('repeat.noMore')} />;
  const day = formatDay(next);
  const count = dueDays(recurrence, postedThrough, today()).length;
  return count > 0 ? (
    <Notice message={t('repeat.alreadyDue', { count, day })} />
  ) : (
    <Notice message={t('repeat.nextOn', { day })} tone="secondary" icon="repeat" />
  );
}

export function RepeatFields({ editor, postedThrough, schedule }: Props): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { draft, errors, change } = editor;
  const { repeat } = draft;
  const recurrence = recurrenceOf(draft, schedule);
  const frequencies = schedule ? FREQUENCIES : (['never', ...FREQUENCIES] as const);
  const endOn = (endDate: string | null): void => change({ repeat: { ...repeat, endDate } });
  return (
    <>
      <Segmented
        label={t('repeat.label')}
        options={frequencies.map((value) => ({ value, label: t(`repeat.frequencies.${value}`) }))}
        value={repeat.frequency}
        onChange={(frequency) => change({ repeat: { ...repeat, frequency } })}
      />
      {recurrence && (
        <>
          <DateField
            label={t('repeat.until')}
            value={repeat.endDate}
            error={errors.repeat?.endDate?.message}
            onChange={endOn}
            onClear={() => endOn(null)}
          />
          <WhatFollows recurrence={recurrence} postedThrough={postedThrough} />
        </>
      )}
    </>
  );
}
