import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { useSignInApi } from '@/hooks/useSignInApi';
import { linkRequestSchema } from '@/shared/sign-in';

import { ProviderButtons } from './ProviderButtons';
import { StepHeading } from './SignInFrame';
import { useOneFieldForm } from './useOneFieldForm';

interface Props {
  initialEmail: string;
  onSent(email: string): void;
}

export function EmailStep({ initialEmail, onSent }: Props): ReactNode {
  const { t } = useTranslation('account');
  const { SignInExtras } = useServices();
  const api = useSignInApi();
  const { field, button } = useOneFieldForm(
    linkRequestSchema,
    { email: initialEmail },
    'email',
    async ({ email }) => {
      await api.post('/auth/request-link', { email });
      onSent(email);
    },
  );

  return (
    <>
      <StepHeading title={t('email.title')} hint={t('email.hint')} />
      <FormText
        {...field}
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button {...button} label={t('email.send')} />
      <ProviderButtons />
      {SignInExtras && <SignInExtras />}
    </>
  );
}
