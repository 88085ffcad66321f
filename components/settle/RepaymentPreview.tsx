import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/group/MemberAvatar';
import { useLedgerWords } from '@/components/ledger/useLedgerWords';
import { balanceTone } from '@/components/money/BalanceWords';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useLedger } from '@/hooks/useLedger';
import { readAmount } from '@/shared/money/amount-text';
import { post } from '@/shared/money/balances';

import type { RepaymentDraft } from './repayment-draft';

/** Where the repayment leaves both people, and a warning if one of them has recorded it already. */
export function RepaymentPreview({ id, draft }: { id: string; draft: RepaymentDraft }): ReactNode {
  const { t } = useTranslation('ledger');
  const { group, nameOrYou } = useGroup();
  const { repayments, balanceOf, load } = useLedger();
  const words = useLedgerWords();
  const { fromId, toId, date } = draft;
  const amountMinor = readAmount(draft.amount, group.currency).value;
  if (load.status !== 'ready' || !amountMinor || !fromId || !toId || fromId === toId) return null;

  const moves = post(new Map(), { fromId, toId, amountMinor });
  const replaced = repayments.find((repayment) => repayment.id === id);
  if (replaced) post(moves, replaced, -1);
  const twin = repayments.find(
    (other) =>
      other.id !== id &&
      other.fromId === fromId &&
      other.toId === toId &&
      other.amountMinor === amountMinor &&
      other.date === date,
  );

  return (
    <>
      {twin && <Notice message={t('repayment.twin', { name: nameOrYou(twin.createdBy) })} />}
      <Field label={t('repayment.after')}>
        <Card>
          {[fromId, toId].map((memberId) => {
            const balanceMinor = balanceOf(memberId) + (moves.get(memberId) ?? 0);
            return (
              <Row key={memberId} gap="small">
                <MemberAvatar memberId={memberId} size={26} />
                <Text variant="label" color={balanceTone(balanceMinor)} style={styles.balance}>
                  {words.balance(memberId, balanceMinor)}
                </Text>
              </Row>
            );
          })}
        </Card>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  balance: { flex: 1 },
});
