import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  isAvailableAsync as deviceHasAppleSignIn,
} from 'expo-apple-authentication';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useSignInApi } from '@/hooks/useSignInApi';
import { useTheme } from '@/hooks/useTheme';
import { askApple } from '@/lib/sign-in/apple';
import { askGoogle } from '@/lib/sign-in/google';
import type { IdentityProof, ProviderName, SignInOffers } from '@/shared/sign-in';

type Ask = (nonce: string) => Promise<IdentityProof | null>;
type Providers = Partial<Record<ProviderName, Ask>>;

async function usableHere({ apple, google }: SignInOffers): Promise<Providers> {
  const clientId = google?.clientIds[Platform.OS];
  return {
    apple: apple && (await deviceHasAppleSignIn()) ? askApple : undefined,
    google: clientId ? (nonce) => askGoogle(google, clientId, nonce) : undefined,
  };
}

/** The providers that both the server and this device are set up for. None while offline. */
function useProviders(): Providers {
  const api = useSignInApi();
  const { network } = useServices();
  const [providers, setProviders] = useState<Providers>({});
  useEffect(() => {
    const onLost = (): void => setProviders({});
    const onChance = (): void =>
      void api.get<SignInOffers>('/auth/providers').then(usableHere).then(setProviders, onLost);
    onChance();
    return network({ onChance, onLost });
  }, [api, network]);
  return providers;
}

export function ProviderButtons(): ReactNode {
  const { t } = useTranslation('account');
  const { colors, isDark } = useTheme();
  const api = useSignInApi();
  const session = useSession();
  const providers = useProviders();

  async function signInWith(name: ProviderName): Promise<void> {
    const { nonce } = await api.post<{ nonce: string }>('/auth/nonce');
    const proof = await providers[name]?.(nonce);
    if (proof) await session.signIn(await api.post(`/auth/${name}`, proof));
  }
  const withApple = useAction(() => signInWith('apple'));
  const withGoogle = useAction(() => signInWith('google'));

  if (!providers.apple && !providers.google) return null;
  const rule = <View style={[styles.rule, { backgroundColor: colors.hairline }]} />;
  return (
    <Column>
      <Row>
        {rule}
        <Text variant="meta" color="muted">
          {t('providers.or')}
        </Text>
        {rule}
      </Row>
      {providers.apple && (
        <AppleAuthenticationButton
          accessibilityLabel={t('providers.apple')}
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
          cornerRadius={RADIUS.control}
          style={[styles.apple, withApple.isRunning && styles.busy]}
          onPress={() => withApple.run()}
        />
      )}
      {providers.google && (
        <Button
          label={t('providers.google')}
          icon="logo-google"
          look="tinted"
          tone="muted"
          busy={withGoogle.isRunning}
          onPress={withGoogle.run}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, height: 1 },
  apple: { width: '100%', height: 52 },
  busy: { opacity: 0.5 },
});
