import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormText } from '@/components/form/FormText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { SPACE } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useSignInApi } from '@/hooks/useSignInApi';
import { showToast } from '@/lib/toast';
import { codeProofSchema, SIGN_IN_CODE_MINUTES } from '@/shared/sign-in';

import { StepHeading } from './SignInFrame';
import { useOneFieldForm } from './useOneFieldForm';

export function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { t } = useTranslation('account');
  const api = useSignInApi();
  const session = useSession();
  const { field, button } = useOneFieldForm(
    codeProofSchema,
    { email, code: '' },
    'code',
    async (proof) => session.signIn(await api.post('/auth/verify', proof)),
  );
  const resend = useAction(async () => {
    await api.post('/auth/request-link', { email });
    showToast(t('code.resent'));
  });

  const wholeCode = codeProofSchema.safeParse(useWatch({ control: field.control })).data?.code;
  const submit = useEffectEvent(button.onPress);
  useEffect(() => {
    if (wholeCode) submit();
  }, [wholeCode]);

  return (
    <>
      <StepHeading
        title={t('code.title')}
        hint={t('code.hint', { email, minutes: SIGN_IN_CODE_MINUTES })}
      />
      <FormText
        {...field}
        label={t('code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        style={styles.code}
      />
      <Button {...button} label={t('signIn')} />
      <Row wrap spread gap="hair" style={styles.links}>
        <Button
          label={t('code.resend')}
          look="plain"
          compact
          busy={resend.isRunning}
          onPress={resend.run}
        />
        <Button label={t('code.changeEmail')} look="plain" tone="muted" compact onPress={onBack} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontFamily: FONTS.semibold,
    fontSize: 26,
    letterSpacing: 8,
    textAlign: 'center',
  },
  links: { marginHorizontal: -SPACE.between, marginVertical: -SPACE.small },
});
