import { useTranslation } from 'react-i18next';

import { useGroup } from '@/context/GroupContext';
import { formatMoney } from '@/lib/format/money';
import type { Transfer } from '@/shared/money/balances';
import { isRepayment, type MoneyRecord } from '@/shared/money/timeline';
import type { ForeignAmount } from '@/shared/records/kinds/expenses';

type Parties = Pick<Transfer, 'fromId' | 'toId'>;

/** The ledger's phrases, as the signed-in member would say them. */
export interface LedgerWords {
  money(amountMinor: number): string;
  signedMoney(amountMinor: number): string;
  /** "¥12,000 at a rate of 0.0062". */
  foreign(amount: ForeignAmount): string;
  /** A long name is cut to its first word, unless someone else's begins the same. */
  shortName(memberId: string): string;
  /** Picks between the "you" and the third-person form of a text. */
  whose(memberId: string): 'mine' | 'theirs';
  /** "Ben owes €33.33". */
  balance(memberId: string, balanceMinor: number): string;
  /** "Ben pays you", or "Ben paid you". */
  transfer(parties: Parties, tense: 'due' | 'made'): string;
  title(record: MoneyRecord): string;
}

const LONGEST_WHOLE_NAME = 14;

export function standingOf(balanceMinor: number): 'owed' | 'owing' | 'settled' {
  if (balanceMinor === 0) return 'settled';
  return balanceMinor > 0 ? 'owed' : 'owing';
}

export function useLedgerWords(): LedgerWords {
  const { t } = useTranslation('ledger');
  const { group, members, myId, nameOf } = useGroup();
  const words: LedgerWords = {
    money: (amountMinor) => formatMoney(amountMinor, group.currency),
    signedMoney: (amountMinor) =>
      t(`signed.${standingOf(amountMinor)}`, { amount: words.money(Math.abs(amountMinor)) }),
    foreign({ amountMinor, currency, rate }) {
      const amount = formatMoney(amountMinor, currency);
      return rate ? t('atRate', { amount, rate }) : amount;
    },
    shortName(memberId) {
      const name = nameOf(memberId);
      if (name.length <= LONGEST_WHOLE_NAME) return name;
      const [first = name] = name.split(' ');
      return members.some(({ id }) => id !== memberId && nameOf(id).startsWith(first))
        ? name
        : first;
    },
    whose: (memberId) => (memberId === myId ? 'mine' : 'theirs'),
    balance: (memberId, balanceMinor) =>
      t(`balance.${words.whose(memberId)}.${standingOf(balanceMinor)}`, {
        name: nameOf(memberId),
        amount: words.money(Math.abs(balanceMinor)),
      }),
    transfer({ fromId, toId }, tense) {
      const side = fromId === myId ? 'fromMe' : toId === myId ? 'toMe' : 'others';
      return t(`transfer.${tense}.${side}`, {
        from: words.shortName(fromId),
        to: words.shortName(toId),
      });
    },
    title: (record) => (isRepayment(record) ? words.transfer(record, 'made') : record.title),
  };
  return words;
}
