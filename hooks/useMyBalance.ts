import { useGroup } from '@/context/GroupContext';

import { useLedger } from './useLedger';

/** With pending writes included. Until the ledger is on the device, it is the server's figure. */
export function useMyBalance(): number {
  const { group, myId } = useGroup();
  const { balanceOf, load } = useLedger();
  return load.status === 'ready' ? balanceOf(myId) : group.balanceMinor;
}
