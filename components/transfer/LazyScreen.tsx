import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { LoadState } from '@/components/ui/LoadState';
import { lazyHook } from '@/hooks/useLazy';

/** Few people ever import or export, so the code is fetched when they do. */
function lazyScreen(
  name: 'import' | 'export',
  fetchScreen: () => Promise<() => ReactNode>,
): () => ReactNode {
  const useScreen = lazyHook(fetchScreen);
  return function LazyScreen() {
    const { t } = useTranslation('transfer');
    const { part: Screen, load, retry } = useScreen();
    if (Screen) return <Screen />;
    return (
      <GroupScreen title={t(`${name}.title`)}>
        <LoadState load={load} onRetry={retry} />
      </GroupScreen>
    );
  };
}

export const LazyImportScreen = lazyScreen(
  'import',
  async () => (await import('./ImportScreen')).ImportScreen,
);

export const LazyExportScreen = lazyScreen(
  'export',
  async () => (await import('./ExportScreen')).ExportScreen,
);
