import { type ReactNode, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { RecordEditor } from '@/components/form/RecordEditor';
import { useGroup } from '@/context/GroupContext';
import type { Editing } from '@/hooks/useEditing';
import type { CheckedDraft } from '@/lib/expense-draft/draft-schema';
import { readDraft } from '@/lib/expense-draft/read-draft';

import { DraftFields } from './DraftFields';
import { MoreOptions } from './MoreOptions';
import type { DraftForm } from './useDraftForm';
import { describeLeft } from './words';

interface Props<K extends 'expenses' | 'schedules'> {
  title: string;
  dateLabel: string;
  editing: Editing<K>;
  editor: DraftForm;
  repeatFields: ReactNode;
  onSave(checked: CheckedDraft): Promise<boolean>;
  onDelete: (() => Promise<boolean>) | null;
  /** Notices above the fields. */
  children: ReactNode;
}

/** The screen that an expense and a repeating expense share. */
export function DraftEditor<K extends 'expenses' | 'schedules'>({
  editor,
  dateLabel,
  repeatFields,
  children,
  ...frame
}: Props<K>): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { group, members } = useGroup();
  const { form, draft, errors } = editor;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [openedToRepeat] = useState(draft.repeat.frequency !== 'never');
  const difference = useWatch({
    control: form.control,
    compute(values) {
      const { left, unit } = readDraft(values, group.currency, members).shares;
      return left ? describeLeft(left, unit) : null;
    },
  });
  // The split may be out of sight when Save is pressed.
  const sumError = errors.shares && difference ? t('split.isOff', { difference }) : undefined;
  return (
    <RecordEditor {...frame} form={form} error={sumError} scrollRef={scrollRef}>
      {children}
      <DraftFields editor={editor} dateLabel={dateLabel}>
        {openedToRepeat && repeatFields}
      </DraftFields>
      <MoreOptions editor={editor} onReveal={(y) => scrollRef.current?.scrollTo({ y })}>
        {!openedToRepeat && repeatFields}
      </MoreOptions>
    </RecordEditor>
  );
}
