import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePickableMembers } from '@/components/group/MemberPicker';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { type Portions, shareTheRest, textFor, type Typed } from '@/lib/expense-draft/portions';
import { isActive } from '@/shared/members';

import { PortionRow } from './PortionRow';
import { describeLeft, describeProblem } from './words';

interface Props {
  label: string;
  memberIds: string[];
  typed: Typed;
  portions: Portions;
  owed?: ReadonlyMap<string, number>;
  /** Names the number beside a person. Without it, people are only ticked. */
  entryLabel?(name: string): string;
  error?: string;
  onChange(memberIds: string[], typed: Typed): void;
}

const MOST_TICKED_ONE_BY_ONE = 4;

function WhatIsLeft({
  portions,
  onFill,
}: {
  portions: Portions;
  onFill(typed: Typed): void;
}): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { members } = useGroup();
  const { left, unit, blankIds } = portions;
  if (left === undefined) return null;
  const fill = {
    label: t('portions.fillRest'),
    onPress: () => onFill(shareTheRest(portions, members)),
  };
  return (
    <Notice
      message={describeLeft(left, unit)}
      tone={left === 0 ? 'secondary' : left > 0 ? 'pending' : 'error'}
      icon={left === 0 ? 'checkmark-circle-outline' : 'alert-circle-outline'}
      action={left > 0 && blankIds.length > 0 ? fill : undefined}
    />
  );
}

/** People to tick, each with their part of a total, and below them what is left or over. */
export function PortionList({
  label,
  memberIds,
  typed,
  portions,
  owed,
  entryLabel,
  error,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { nameOf, nameOrYou } = useGroup();
  const offered = usePickableMembers(memberIds);
  const { unit, problem } = portions;
  const activeIds = offered.filter(isActive).map(({ id }) => id);
  const including = (ids: string[]): string[] => [...new Set([...memberIds, ...ids])];

  return (
    <Column gap="small" role="group" aria-label={label}>
      <Card style={styles.people}>
        {offered.length > MOST_TICKED_ONE_BY_ONE && (
          <Checkbox
            label={t('portions.everyone')}
            checked={activeIds.every((id) => memberIds.includes(id))}
            onChange={(all) => onChange(all ? including(activeIds) : [], typed)}
          >
            <Text variant="strong">{t('portions.everyone')}</Text>
          </Checkbox>
        )}
        {offered.map((member) => {
          const { id } = member;
          const ticked = memberIds.includes(id);
          return (
            <PortionRow
              key={id}
              member={member}
              ticked={ticked}
              owedMinor={owed?.get(id)}
              onTick={(tick) =>
                onChange(tick ? including([id]) : memberIds.filter((other) => other !== id), typed)
              }
              entry={
                entryLabel && {
                  label: entryLabel(nameOf(id)),
                  unit,
                  value: ticked ? textFor(id, typed, unit) : '',
                  onChangeText: (text) => onChange(including([id]), { ...typed, [id]: text }),
                }
              }
            />
          );
        })}
      </Card>
      <WhatIsLeft
        portions={portions}
        onFill={(rest) => onChange(memberIds, { ...typed, ...rest })}
      />
      {!error && problem?.params.memberId ? (
        <Notice message={describeProblem(problem, nameOrYou)} icon="alert-circle-outline" />
      ) : null}
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  people: { gap: 0, paddingVertical: SPACE.tight, paddingHorizontal: SPACE.between },
});
