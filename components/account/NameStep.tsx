import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import type { Account } from '@/lib/session';

import { NameForm } from './NameForm';
import { StepHeading } from './SignInFrame';

export function NameStep({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('account');
  const session = useSession();
  const signOut = useAction(() => session.signOut());
  return (
    <>
      <StepHeading title={t('name.title')} hint={t('name.hint')} />
      <NameForm account={account} saveLabel={t('name.continue')} />
      <Button
        label={t('name.otherAccount')}
        look="plain"
        tone="muted"
        compact
        busy={signOut.isRunning}
        onPress={signOut.run}
      />
    </>
  );
}
