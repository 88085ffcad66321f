import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LoadState } from '@/components/ui/LoadState';
import { Notice } from '@/components/ui/Notice';
import { useAccountIfSignedIn, useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useSignInApi } from '@/hooks/useSignInApi';
import { isFinal } from '@/lib/api/api';
import { describeError } from '@/lib/format/problems';
import type { SignIn } from '@/shared/users';

import { confirmSignOut } from './confirm-sign-out';
import { StepHeading } from './SignInFrame';

/** Where a mailed link lands. It names the account, and spends the link only on a tap. */
export function LinkStep({ token, onDone }: { token: string; onDone(): void }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const api = useSignInApi();
  const session = useSession();
  const account = useAccountIfSignedIn();
  const [link, setLink] = useState<{ email: string } | { failure: unknown }>();
  const fail = (failure: unknown): void => setLink({ failure });

  const read = useAction(
    async () => setLink(await api.post<{ email: string }>('/auth/read-link', { token })),
    fail,
  );
  const readOnOpening = useEffectEvent(read.run);
  useEffect(() => readOnOpening(), []);

  const spend = useAction(async () => {
    if (account && !(await confirmSignOut(account))) return;
    const signIn = await api.post<SignIn>('/auth/verify', { token });
    await session.signOut();
    await session.signIn(signIn);
    onDone();
  }, fail);

  if (!link) return <LoadState load={{ status: 'loading' }} />;
  if ('failure' in link) {
    return (
      <>
        <StepHeading title={t('link.failedTitle')} hint={describeError(link.failure)} />
        {!isFinal(link.failure) && (
          <Button label={t('common:actions.retry')} busy={read.isRunning} onPress={read.run} />
        )}
        <Button
          label={t(account ? 'link.backToGroups' : 'link.backToSignIn')}
          look="tinted"
          onPress={onDone}
        />
      </>
    );
  }
  return (
    <>
      <StepHeading title={t('link.title')} hint={t('link.hint', link)} />
      {account && account.user.email !== link.email && <Notice message={t('link.otherAccount')} />}
      <Button label={t('signIn')} busy={spend.isRunning} onPress={spend.run} />
      <Button label={t('common:actions.cancel')} look="tinted" tone="muted" onPress={onDone} />
      {Platform.OS === 'web' && (
        <Notice tone="secondary" icon="phone-portrait-outline" message={t('link.inBrowser')} />
      )}
    </>
  );
}
