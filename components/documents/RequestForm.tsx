import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { RecordEditor } from '@/components/form/RecordEditor';
import { MemberAvatar } from '@/components/group/MemberAvatar';
import { usePickableMembers } from '@/components/group/MemberPicker';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { Item } from '@/components/ui/Item';
import { Column } from '@/components/ui/Stack';
import { useGroup } from '@/context/GroupContext';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Editing } from '@/hooks/useEditing';
import { isGuest, type Member } from '@/shared/members';
import { askedByDefault, documentRequestSchema } from '@/shared/records/kinds/document-requests';

export function RequestForm({ editing }: { editing: Editing<'document-requests'> }): ReactNode {
  const { t } = useTranslation('documents');
  const { members, myId, nameOrYou } = useGroup();
  const form = useCheckedForm(
    documentRequestSchema,
    editing.initial ?? { title: '', askedIds: askedByDefault(members, myId) },
  );
  const { field, fieldState } = useController({ control: form.control, name: 'askedIds' });
  const askedIds = field.value;
  const offered = usePickableMembers(askedIds);

  function setAsked(memberId: string, isAsked: boolean): void {
    const ids = offered.map(({ id }) => id);
    field.onChange(ids.filter((id) => (id === memberId ? isAsked : askedIds.includes(id))));
  }

  function noteOn(member: Member): string | undefined {
    if (isGuest(member)) return t('requests.guestNote');
    return member.excludeFromRequests ? t('requests.excludedNote') : undefined;
  }

  return (
    <RecordEditor
      title={t(editing.record ? 'requests.editTitle' : 'requests.newTitle')}
      editing={editing}
      form={form}
      onSave={editing.save}
      onDelete={null}
    >
      <FormText
        control={form.control}
        name="title"
        label={t('form.title')}
        placeholder={t('requests.example')}
        autoFocus={!editing.initial}
      />
      <Field label={t('requests.who')} error={fieldState.error?.message}>
        <Card>
          {offered.map((member) => (
            <Checkbox
              key={member.id}
              label={nameOrYou(member.id)}
              checked={askedIds.includes(member.id)}
              onChange={(isAsked) => setAsked(member.id, isAsked)}
            >
              <Column fill>
                <Item
                  leading={<MemberAvatar memberId={member.id} size={36} />}
                  title={nameOrYou(member.id)}
                  subtitle={noteOn(member)}
                />
              </Column>
            </Checkbox>
          ))}
        </Card>
      </Field>
    </RecordEditor>
  );
}
