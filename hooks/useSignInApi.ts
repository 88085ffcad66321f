import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { Api } from '@/lib/api/api';

/** The API with no token, for the calls that come before signing in. */
export function useSignInApi(): Api {
  const { transport } = useServices();
  return useMemo(() => new Api(transport), [transport]);
}
