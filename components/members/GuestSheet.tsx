import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useGroupRequests } from '@/hooks/useGroupRequests';
import { successFeedback } from '@/lib/device/haptics';
import { describeError } from '@/lib/format/problems';
import { guestSchema, type Member } from '@/shared/members';
import { isSameName } from '@/shared/names';

/** Adds a guest, or renames the one given. */
export function GuestSheet({ guest, onClose }: { guest?: Member; onClose(): void }): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const { activeMembers } = useGroup();
  const { newId } = useServices();
  const requests = useGroupRequests();
  // Fixed while the sheet is open, so trying again after a lost reply adds one guest.
  const [id] = useState(() => guest?.id ?? newId());

  const isTaken = (name: string): boolean =>
    activeMembers.some((member) => member.id !== id && isSameName(member.displayName, name));
  const form = useCheckedForm(
    guestSchema.refine(({ displayName }) => !isTaken(displayName), {
      path: ['displayName'],
      message: 'nameTaken',
    }),
    { displayName: guest?.displayName ?? '' },
  );

  const save = useAction(
    form.handleSubmit(async (fields) => {
      await (guest ? requests.editMember(id, fields) : requests.addGuest({ ...fields, id }));
      successFeedback();
      onClose();
    }),
    (error) => form.setError('displayName', { message: describeError(error) }),
  );

  return (
    <Sheet visible title={t(guest ? 'guest.renameTitle' : 'guest.addTitle')} onClose={onClose}>
      {!guest && <Text color="muted">{t('guest.hint')}</Text>}
      <FormText
        control={form.control}
        name="displayName"
        label={t('guest.name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
      <Button
        label={t(guest ? 'common:actions.save' : 'guest.add')}
        busy={save.isRunning}
        onPress={save.run}
      />
    </Sheet>
  );
}
