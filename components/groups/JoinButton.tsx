import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { joinHref } from './hrefs';

export function JoinButton(): ReactNode {
  const { t } = useTranslation('groups');
  return (
    <Button
      label={t('list.join')}
      icon="key-outline"
      look="tinted"
      tone="secondary"
      onPress={() => router.navigate(joinHref())}
    />
  );
}
