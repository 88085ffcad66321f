import type { ReactNode } from 'react';

import { LazyScreen } from '@/components/transfer/LazyScreen';

export default function ImportRoute(): ReactNode {
  return <LazyScreen name="import" />;
}
