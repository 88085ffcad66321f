import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/group/MemberAvatar';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { WithFigures } from '@/components/ui/WithFigures';
import { useGroup } from '@/context/GroupContext';
import { isActive, isFormer } from '@/shared/members';

/** A member on one slim line, greyed out if they have left, with their figures at its end. */
export function PersonLine({
  memberId,
  children,
}: {
  memberId: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('ledger');
  const { memberById, nameOrYou } = useGroup();
  const member = memberById(memberId);
  const hasLeft = member !== undefined && !isActive(member);
  const name = nameOrYou(memberId);
  return (
    <Row gap="small">
      <MemberAvatar memberId={memberId} size={26} />
      <WithFigures
        figures={
          <Row wrap gap="tight" style={styles.figures}>
            {children}
          </Row>
        }
      >
        <Text variant="label" color={hasLeft ? 'muted' : 'text'} numberOfLines={2}>
          {hasLeft && !isFormer(member) ? t('balances.left', { name }) : name}
        </Text>
      </WithFigures>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'flex-end', alignItems: 'baseline' },
});
