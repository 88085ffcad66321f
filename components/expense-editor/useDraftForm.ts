import { useEffect, useMemo } from 'react';
import { type FieldErrors, useFormState, useWatch } from 'react-hook-form';

import { useGroup } from '@/context/GroupContext';
import { type CheckedForm, useCheckedForm } from '@/hooks/useCheckedForm';
import type { DraftChoices, ExpenseDraft } from '@/lib/expense-draft/draft';
import {
  type CheckedDraft,
  draftSchema,
  type DraftSetting,
} from '@/lib/expense-draft/draft-schema';
import { type DraftReading, readDraft } from '@/lib/expense-draft/read-draft';

import { describeProblem } from './words';

export interface DraftForm {
  form: CheckedForm<ExpenseDraft, CheckedDraft>;
  /** The editor renders when these change. A part that needs the amount calls `useReading`. */
  draft: DraftChoices;
  isForeign: boolean;
  errors: FieldErrors<ExpenseDraft>;
  isDirty: boolean;
  change(edit: Partial<ExpenseDraft>): void;
}

function choicesOf(draft: ExpenseDraft): DraftChoices {
  const { title: _title, category: _category, amount: _amount, note: _note, ...choices } = draft;
  return choices;
}

const NO_ERRORS = {};

/** The form changes its errors in place, and makes a new object for none at every Save. */
function copyOf(errors: DraftForm['errors']): DraftForm['errors'] {
  return Object.keys(errors).length > 0 ? { ...errors } : NO_ERRORS;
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
  const { control, setValue, subscribe, trigger } = form;
  const draft = useWatch({ control, compute: choicesOf });
  const { errors: found, isDirty, isSubmitted } = useFormState({ control });
  const errors = copyOf(found);

  // Mending one field can mend another, as the amount does the split.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return useMemo(
    () => ({
      form,
      draft,
      isForeign: draft.currency !== group.currency,
      errors,
      isDirty,
      change(edit) {
        for (const [name, value] of Object.entries(edit))
          setValue(name as keyof ExpenseDraft, value, { shouldDirty: true });
      },
    }),
    [form, draft, group.currency, errors, isDirty, setValue],
  );
}

/** The draft's numbers. Whatever calls this renders on each key in the amount. */
export function useReading({ form: { control }, draft }: DraftForm): DraftReading {
  const { group, members } = useGroup();
  const amount = useWatch({ control, name: 'amount' });
  return readDraft({ ...draft, amount }, group.currency, members);
}
