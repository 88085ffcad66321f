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
  /** Picks between the "you" and the third-person form of a text. */
  whose(memberId: string): 'mine' | 'theirs';
  /** "Ben owes €33.33". */
  balance(memberId: string, balanceMinor: number): string;
  /** "Ben pays you", or "Ben paid you". */
  transfer(parties: Parties, tense: 'due' | 'made'): string;
  title(record: MoneyRecord): string;
}

export function standingOf(balanceMinor: number): 'owed' | 'owing' | 'settled' {
  if (balanceMinor === 0) return 'settled';
  return balanceMinor > 0 ? 'owed' : 'owing';
}

export function useLedgerWords(): LedgerWords {
  const { t } = useTranslation('ledger');
  const { group, myId, nameOf } = useGroup();
  const words: LedgerWords = {
    money: (amountMinor) => formatMoney(amountMinor, group.currency),
    signedMoney: (amountMinor) =>
      t(`signed.${standingOf(amountMinor)}`, { amount: words.money(Math.abs(amountMinor)) }),
    foreign({ amountMinor, currency, rate }) {
      const amount = formatMoney(amountMinor, currency);
      return rate ? t('atRate', { amount, rate }) : amount;
    },
    whose: (memberId) => (memberId === myId ? 'mine' : 'theirs'),
    balance: (memberId, balanceMinor) =>
      t(`balance.${words.whose(memberId)}.${standingOf(balanceMinor)}`, {
        name: nameOf(memberId),
        amount: words.money(Math.abs(balanceMinor)),
      }),
    transfer({ fromId, toId }, tense) {
      const side = fromId === myId ? 'fromMe' : toId === myId ? 'toMe' : 'others';
      return t(`transfer.${tense}.${side}`, { from: nameOf(fromId), to: nameOf(toId) });
    },
    title: (record) => (isRepayment(record) ? words.transfer(record, 'made') : record.title),
  };
  return words;
}
