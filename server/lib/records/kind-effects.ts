import type { Kind } from '@/shared/records/kinds';

import { documentEffects } from '../documents/document-files';
import type { GroupChange } from '../groups/group-change';
import { ledgerEffects } from '../money/ledger-effects';
import type { Version } from './store-versions';

/** What else the server does, in the same transaction, when records of a kind are stored. */
export interface KindEffects {
  onStored(change: GroupChange, versions: Version[]): void;
}

export const KIND_EFFECTS: Partial<Record<Kind, KindEffects>> = {
  expenses: ledgerEffects('expenses'),
  repayments: ledgerEffects('repayments'),
  documents: documentEffects,
};
