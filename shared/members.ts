export const MEMBER_ROLES = ['owner', 'member'] as const;
export const MEMBER_STATUSES = ['active', 'removed'] as const;

/** A seat in a group. Records point at seats, so a ledger outlives the accounts behind it. */
export interface Member {
  id: string;
  userId: string | null;
  displayName: string;
  avatarUrl: string | null;
  role: (typeof MEMBER_ROLES)[number];
  status: (typeof MEMBER_STATUSES)[number];
  joinOrder: number;
  joinedAt: string;
  removedAt: string | null;
  excludeFromRequests: boolean;
  /** The name the seat was added under. It stays when an account takes the seat over. */
  guestName: string | null;
}

export interface MemberWithBalance extends Member {
  balanceMinor: number;
}

export function isActive(member: Member): boolean {
  return member.status === 'active';
}

export function isGuest(member: Member): boolean {
  return member.userId === null && member.guestName !== null;
}

/** The seat of a deleted account. */
export function isFormer(member: Member): boolean {
  return member.userId === null && member.guestName === null;
}
