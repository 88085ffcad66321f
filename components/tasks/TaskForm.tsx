import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { RecordEditor } from '@/components/form/RecordEditor';
import { MemberPicker } from '@/components/group/MemberPicker';
import { DateField } from '@/components/ui/DateField';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Editing } from '@/hooks/useEditing';
import { taskSchema } from '@/shared/records/kinds/tasks';

const BLANK = { title: '', assigneeId: null, due: null, done: false };

export function TaskForm({ editing }: { editing: Editing<'tasks'> }): ReactNode {
  const { t } = useTranslation('tasks');
  const form = useCheckedForm(taskSchema, editing.initial ?? BLANK);
  const { control } = form;
  return (
    <RecordEditor
      title={t(editing.record ? 'editTitle' : 'newTitle')}
      editing={editing}
      form={form}
      onSave={editing.save}
    >
      <FormText control={control} name="title" label={t('title')} autoFocus={!editing.initial} />
      <Controller
        control={control}
        name="due"
        render={({ field: { value, onChange }, fieldState }) => (
          <DateField
            label={t('due')}
            error={fieldState.error?.message}
            value={value}
            onChange={onChange}
            onClear={() => onChange(null)}
          />
        )}
      />
      <Controller
        control={control}
        name="assigneeId"
        render={({ field: { value, onChange } }) => (
          <MemberPicker
            label={t('assignee')}
            hint={t('assigneeHint')}
            selectedIds={value ? [value] : []}
            onPick={(memberId) => onChange(memberId === value ? null : memberId)}
          />
        )}
      />
    </RecordEditor>
  );
}
