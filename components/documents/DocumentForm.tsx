import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EventField } from '@/components/calendar/EventField';
import { FormText } from '@/components/form/FormText';
import { RecordEditor } from '@/components/form/RecordEditor';
import { ChipChoice } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Editing } from '@/hooks/useEditing';
import { useRecord } from '@/hooks/useRecords';
import { DOCUMENT_KINDS } from '@/shared/records/kinds/documents';

import { draftOf, type DraftParams, editSchema, uploadSchema } from './document-draft';
import { KIND_ICONS } from './document-looks';
import { FileField } from './FileField';
import { useLinked } from './useDocuments';
import { useSaveDocument } from './useSaveDocument';

function ReceiptNotice({
  expenseId,
  onDetach,
}: {
  expenseId: string;
  onDetach(): void;
}): ReactNode {
  const { t } = useTranslation('documents');
  const expense = useLinked('expenses', expenseId);
  return (
    expense && (
      <Notice
        tone="secondary"
        icon="receipt-outline"
        message={t('form.receiptFor', { title: expense.title })}
        action={{ label: t('form.detach'), onPress: onDetach }}
      />
    )
  );
}

export function DocumentForm({ editing }: { editing: Editing<'documents'> }): ReactNode {
  const { t } = useTranslation('documents');
  const params = useLocalSearchParams<DraftParams>();
  const { record: request } = useRecord('document-requests', params.requestId);
  const save = useSaveDocument(editing, request?.id);
  const isNew = !editing.record;
  const form = useCheckedForm(isNew ? uploadSchema : editSchema, draftOf(editing, params));
  const { control } = form;

  return (
    <RecordEditor
      title={t(isNew ? 'form.newTitle' : 'form.editTitle')}
      editing={editing}
      form={form}
      onSave={save}
      onDelete={null}
    >
      {request && (
        <Notice
          tone="secondary"
          icon="file-tray-outline"
          message={t('form.answerTo', { title: request.title })}
        />
      )}
      <Controller
        control={control}
        name="expenseId"
        render={({ field: { value, onChange } }) => (
          <>{value ? <ReceiptNotice expenseId={value} onDetach={() => onChange(null)} /> : null}</>
        )}
      />
      {isNew && (
        <Controller
          control={control}
          name="file"
          render={({ field: { value, onChange }, fieldState }) => (
            <FileField
              value={value}
              error={fieldState.error?.message}
              onClear={() => onChange(null)}
              onPick={(file, title) => {
                onChange(file);
                if (!form.getValues('title'))
                  form.setValue('title', title, { shouldValidate: true });
              }}
            />
          )}
        />
      )}
      <FormText control={control} name="title" label={t('form.title')} />
      <Controller
        control={control}
        name="kind"
        render={({ field: { value, onChange } }) => (
          <ChipChoice
            label={t('form.kind')}
            value={value}
            onChange={onChange}
            options={DOCUMENT_KINDS.map((kind) => ({
              value: kind,
              label: t(`kinds.${kind}`),
              icon: KIND_ICONS[kind],
            }))}
          />
        )}
      />
      <Controller
        control={control}
        name="eventId"
        render={({ field: { value, onChange } }) => (
          <EventField
            label={t('event.label')}
            noneText={t('event.none')}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </RecordEditor>
  );
}
