import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePickableMembers } from '@/components/group/MemberPicker';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useStableCallback } from '@/hooks/useStableCallback';
import {
  type Portions,
  shareTheRest,
  textFor,
  type Typed,
  writePortion,
} from '@/lib/expense-draft/portions';
import { isActive } from '@/shared/members';

import { PortionEntry } from './PortionEntry';
import { PortionTick } from './PortionTick';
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
  refused,
  onFill,
}: {
  portions: Portions;
  refused: boolean;
  onFill(typed: Typed): void;
}): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { members, nameOrYou } = useGroup();
  const { left, unit, blankIds, problem } = portions;
  if (problem?.params.memberId)
    return (
      <Notice
        message={describeProblem(problem, nameOrYou)}
        tone={refused ? 'error' : 'pending'}
        icon="alert-circle-outline"
      />
    );
  if (left === undefined) {
    const hint = t(unit === 'shares' ? 'portions.sharesHint' : 'portions.needsAmount');
    return <Notice message={hint} tone="muted" />;
  }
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

/** People to tick, each with their part of a total, under a line that says what is left or over. */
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
  const { nameOf } = useGroup();
  const offered = usePickableMembers(memberIds);
  const { unit } = portions;
  const activeIds = offered.filter(isActive).map(({ id }) => id);
  const including = (ids: string[]): string[] => [...new Set([...memberIds, ...ids])];
  const tick = useStableCallback((id: string, ticked: boolean) =>
    onChange(ticked ? including([id]) : memberIds.filter((other) => other !== id), typed),
  );
  const type = useStableCallback((id: string, text: string) =>
    onChange(including([id]), { ...typed, [id]: text }),
  );
  // One key can change everyone's figure, and typing stays ahead of them.
  const shownOwed = useDeferredValue(owed);

  return (
    <Column gap="small" role="group" aria-label={label}>
      {entryLabel && (
        <View style={styles.standing}>
          <WhatIsLeft
            refused={error !== undefined}
            portions={portions}
            onFill={(rest) => onChange(memberIds, { ...typed, ...rest })}
          />
        </View>
      )}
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
            <View key={id} style={styles.person}>
              <PortionTick
                member={member}
                ticked={ticked}
                owedMinor={ticked ? shownOwed?.get(id) : undefined}
                stacked={entryLabel !== undefined}
                onTick={tick}
              />
              {entryLabel && (
                <PortionEntry
                  memberId={id}
                  label={entryLabel(nameOf(id))}
                  counts={typeof unit === 'string' ? unit : 'money'}
                  placeholder={writePortion(0, unit)}
                  value={ticked ? textFor(id, typed, unit) : ''}
                  onType={type}
                />
              )}
            </View>
          );
        })}
      </Card>
      {!portions.problem?.params.memberId && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // One height with or without its button, so the rows below hold still while someone types.
  standing: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  person: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  people: { gap: 0, paddingVertical: SPACE.tight, paddingHorizontal: SPACE.between },
});
