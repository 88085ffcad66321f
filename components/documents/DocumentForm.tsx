import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EventField } from '@/components/calendar/EventField';
import { FormText } from '@/components/form/FormText';
import { RecordEditor } from '@/components/form/RecordEditor';
import { ChipChoice } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { useGroup } from '@/context/GroupContext';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Editing } from '@/hooks/useEditing';
import { useRecord } from '@/hooks/useRecords';
import { queueFile } from '@/lib/documents/document-files';
import { DOCUMENT_KINDS, documentSchema } from '@/shared/records/kinds/documents';

import { KIND_ICONS } from './document-looks';
import { type ChosenFile, FileField } from './FileField';
import { useAnswer } from './useAnswer';
import { useLinked } from './useDocuments';

const editSchema = documentSchema.extend({ file: z.custom<ChosenFile | null>() });
const uploadSchema = editSchema.extend({ file: editSchema.shape.file.refine(Boolean, 'noFile') });

/** What a new document starts with, and the request that it answers. */
type Params = Partial<Record<'title' | 'eventId' | 'expenseId' | 'requestId', string>>;

function draftOf(
  { initial, reopened }: Editing<'documents'>,
  { title = '', eventId, expenseId }: Params,
): z.input<typeof editSchema> {
  const { code, details } = reopened?.refusal ?? {};
  return {
    ...(initial ?? {
      title,
      kind: 'other',
      eventId: eventId ?? null,
      expenseId: expenseId ?? null,
    }),
    // What it pointed at was never saved, so the link would be refused again.
    ...(code === 'unknown_link' && { [String(details?.field)]: null }),
    file: reopened?.writes.find(({ file }) => file)?.file ?? null,
  };
}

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
  const { files } = useServices();
  const { user, replica } = useAccount();
  const groupId = useGroup().group.id;
  const params = useLocalSearchParams<Params>();
  const { record: request } = useRecord('document-requests', params.requestId);
  const answer = useAnswer();
  const isNew = !editing.record;
  const form = useCheckedForm(isNew ? uploadSchema : editSchema, draftOf(editing, params));
  const { control } = form;

  async function save({ file, ...fields }: z.output<typeof editSchema>): Promise<boolean> {
    if (!isNew || !file) return editing.save(fields);
    const { id } = editing;
    const queued = 'key' in file ? file : await queueFile(files, user.id, { groupId, id }, file);
    if (!(await editing.save(fields, queued))) return false;
    if (request) await answer(request.id, id);
    // An answer that was refused along with this upload queues again, behind it.
    const writes = replica.outbox.writes.get();
    await replica.overrule(
      writes.filter((write) => write.refusal && write.fields.documentId === id),
    );
    return true;
  }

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
