import { useEffect } from 'react';
import { type FieldErrors, useFormState, useWatch } from 'react-hook-form';

import { useGroup } from '@/context/GroupContext';
import { type CheckedForm, useCheckedForm } from '@/hooks/useCheckedForm';
import type { ExpenseDraft } from '@/lib/expense-draft/draft';
import {
  type CheckedDraft,
  draftSchema,
  type DraftSetting,
} from '@/lib/expense-draft/draft-schema';
import { type DraftReading, readDraft } from '@/lib/expense-draft/read-draft';

import { describeProblem } from './words';

export interface DraftForm {
  form: CheckedForm<ExpenseDraft, CheckedDraft>;
  draft: ExpenseDraft;
  reading: DraftReading;
  errors: FieldErrors<ExpenseDraft>;
  isDirty: boolean;
  change(edit: Partial<ExpenseDraft>): void;
}

export function useDraftForm(
  initial: ExpenseDraft,
  stored: Pick<DraftSetting, 'keptIds' | 'schedule'>,
): DraftForm {
  const { group, members, nameOrYou } = useGroup();
  const form = useCheckedForm(
    draftSchema({ ...stored, currency: group.currency, members }),
    initial,
    (issue) => describeProblem(issue, nameOrYou),
  );
  const { control, setValue, trigger } = form;
  const draft = useWatch({ control }) as ExpenseDraft;
  const { errors, isDirty, isSubmitted } = useFormState({ control });

  // Mending one field can mend another, as the amount does the split.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [draft, isSubmitted, trigger]);

  return {
    form,
    draft,
    reading: readDraft(draft, group.currency, members),
    errors,
    isDirty,
    change(edit) {
      for (const [name, value] of Object.entries(edit))
        setValue(name as keyof ExpenseDraft, value, { shouldDirty: true });
    },
  };
}
