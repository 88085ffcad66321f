import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { LoadState } from '@/components/ui/LoadState';

const LOADERS = {
  import: async () => (await import('./ImportScreen')).ImportScreen,
  export: async () => (await import('./ExportScreen')).ExportScreen,
} satisfies Record<string, () => Promise<() => ReactNode>>;

/** Few people ever import or export, so the code is fetched when they do. */
export function LazyScreen({ name }: { name: keyof typeof LOADERS }): ReactNode {
  const { t } = useTranslation('transfer');
  const {
    data: Loaded,
    isError,
    refetch,
  } = useQuery({ queryKey: ['screen', name], queryFn: LOADERS[name] });
  if (Loaded) return <Loaded />;
  return (
    <GroupScreen title={t(`${name}.title`)}>
      <LoadState load={{ status: isError ? 'error' : 'loading' }} onRetry={() => void refetch()} />
    </GroupScreen>
  );
}
