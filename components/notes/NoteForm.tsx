import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormText } from '@/components/form/FormText';
import { RecordEditor } from '@/components/form/RecordEditor';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Editing } from '@/hooks/useEditing';
import { noteSchema } from '@/shared/records/kinds/notes';

export function NoteForm({ editing }: { editing: Editing<'notes'> }): ReactNode {
  const { t } = useTranslation('notes');
  const form = useCheckedForm(noteSchema, editing.initial ?? { title: '', body: '' });
  return (
    <RecordEditor
      title={t(editing.record ? 'editTitle' : 'newTitle')}
      editing={editing}
      form={form}
      onSave={editing.save}
    >
      <FormText
        control={form.control}
        name="title"
        label={t('title')}
        autoFocus={!editing.initial}
      />
      <FormText
        control={form.control}
        name="body"
        label={t('body')}
        multiline
        style={styles.body}
      />
    </RecordEditor>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 320 },
});
