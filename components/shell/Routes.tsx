import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/lib/services';

// Apart from the entry's side effects, or Fast Refresh would run those again for each new route.
const routeFiles = require.context('../../app');

export function Routes({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeFiles} />
    </ServicesContext>
  );
}
