import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { useAccountIfSignedIn } from '@/context/SessionContext';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LinkStep } from './LinkStep';
import { NameStep } from './NameStep';
import { SignInFrame } from './SignInFrame';

function MailedCodeSteps(): ReactNode {
  const [{ email, isSent }, setRequest] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep email={email} onBack={() => setRequest({ email, isSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onSent={(address) => setRequest({ email: address, isSent: true })}
    />
  );
}

export function SignInScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const account = useAccountIfSignedIn();
  const isFinished = !token && Boolean(account?.user.displayName);

  useFocusEffect(
    useCallback(() => {
      // A link may have opened this screen above a running app, which must not be stacked twice.
      if (isFinished) router.dismissTo('/');
    }, [isFinished]),
  );

  function step(): ReactNode {
    if (token)
      return (
        <LinkStep key={token} token={token} onDone={() => router.setParams({ token: undefined })} />
      );
    return account ? <NameStep account={account} /> : <MailedCodeSteps />;
  }

  return isFinished ? null : <SignInFrame>{step()}</SignInFrame>;
}
