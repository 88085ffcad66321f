import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen title={useTranslation().t('appName')} back="/">
      <LoadState load={{ status: 'ready' }} />
    </Screen>
  );
}
