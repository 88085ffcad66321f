import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/context/SessionContext';
import type { Account } from '@/lib/session';
import { profileSchema } from '@/shared/users';

import { useOneFieldForm } from './useOneFieldForm';

interface Props {
  account: Account;
  saveLabel: string;
  onSaved?(): void;
}

export function NameForm({ account: { user, replica }, saveLabel, onSaved }: Props): ReactNode {
  const { t } = useTranslation('account');
  const session = useSession();
  const { field, button } = useOneFieldForm(
    profileSchema,
    { displayName: user.displayName },
    'displayName',
    async (profile) => {
      await session.updateUser(await replica.api.patch('/me', profile));
      onSaved?.();
    },
  );
  return (
    <>
      <FormText
        {...field}
        label={t('name.label')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
      />
      <Button {...button} label={saveLabel} />
    </>
  );
}
