import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { RecordEditor } from '@/components/form/RecordEditor';
import type { Editing } from '@/hooks/useEditing';
import type { CheckedDraft } from '@/lib/expense-draft/draft-schema';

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
  const { form, draft, reading, errors } = editor;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [openedToRepeat] = useState(draft.repeat.frequency !== 'never');
  const { left, unit } = reading.shares;
  // The split may be out of sight when Save is pressed.
  const sumError =
    errors.shares && left ? t('split.isOff', { difference: describeLeft(left, unit) }) : undefined;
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
