import { randomUUID } from 'node:crypto';

import { type Seat, stamp } from '@/dev/person';
import { changeGroup } from '@/server/lib/groups/group-change';
import { groupStateOf } from '@/server/lib/records/apply-write';
import { storeVersions } from '@/server/lib/records/store-versions';
import type { Services } from '@/server/services';
import type { Kind } from '@/shared/records/kinds';
import { nextVersion } from '@/shared/records/next-version';

/** Stores many like records in one transaction. */
export function storeMany(services: Services, seat: Seat, kind: Kind, count: number, fields) {
  return changeGroup(services, seat.group.id, async (change) => {
    const versions = Array.from({ length: count }, () => ({
      before: undefined,
      after: nextVersion(
        { ...stamp(), kind, id: randomUUID(), action: 'put', fields },
        undefined,
        groupStateOf(change, seat.id),
      ),
    }));
    storeVersions(change, kind, versions);
  });
}
