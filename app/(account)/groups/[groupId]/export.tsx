import type { ReactNode } from 'react';

import { LazyScreen } from '@/components/transfer/LazyScreen';

export default function ExportRoute(): ReactNode {
  return <LazyScreen name="export" />;
}
