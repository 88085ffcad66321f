import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/group/MemberAvatar';
import { BalanceWords } from '@/components/money/BalanceWords';
import { Card } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Notice } from '@/components/ui/Notice';
import { PickerField } from '@/components/ui/PickerField';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import type { ImportedPerson } from '@/shared/transfer/import';

/** With the file's own decimals, which a currency such as the yen does not have in the app. */
function formatFileTotal(total: string, currency: string): string {
  const digits = total.split('.')[1]?.length;
  return Number(total).toLocaleString(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

interface PersonProps {
  person: ImportedPerson;
  memberId: string | null;
  onMatch(memberId: string | null): void;
  /** Stands in for a balance that is not known yet. */
  waitingText: string;
}

function PersonCard({ person, memberId, onMatch, waitingText }: PersonProps): ReactNode {
  const { t } = useTranslation('transfer');
  const { group, activeMembers, myId, nameOrYou } = useGroup();
  const [isPicking, setPicking] = useState(false);
  const isMe = memberId === myId;
  const unmatched = person.hasLeft ? 'leaver' : 'guest';
  const question = t('people.question', { name: person.name });

  const choiceOf = (id: string | null): { trailing: ReactNode; onPress(): void } => ({
    trailing: id === memberId && <Icon name="checkmark" color="secondary" />,
    onPress() {
      setPicking(false);
      onMatch(id);
    },
  });

  return (
    <Card testID="import-person">
      <Column gap="hair">
        <Item
          title={person.name}
          figures={
            person.balanceMinor === null ? (
              <Text variant="meta" color="muted">
                {waitingText}
              </Text>
            ) : (
              <BalanceWords
                balanceMinor={person.balanceMinor}
                currency={group.currency}
                whose={isMe ? 'mine' : 'theirs'}
              />
            )
          }
        />
        {Object.entries(person.totals).map(([currency, total]) => (
          <Row key={currency} spread wrap gap="tight">
            <Text variant="meta" color="muted">
              {t('people.inFile', { currency })}
            </Text>
            <Text variant="meta" color="muted" figures>
              {formatFileTotal(total, currency)}
            </Text>
          </Row>
        ))}
      </Column>
      <PickerField
        label={question}
        hideLabel
        icon={memberId ? 'person-outline' : 'person-add-outline'}
        text={
          memberId
            ? t(isMe ? 'people.isMe' : 'people.isMember', { name: nameOrYou(memberId) })
            : t(`people.${unmatched}`)
        }
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Sheet visible title={question} onClose={() => setPicking(false)}>
          <Item
            title={t(`people.${unmatched}`)}
            subtitle={t(`people.${unmatched}Hint`)}
            leading={<IconDisc name="person-add-outline" size={40} />}
            {...choiceOf(null)}
          />
          {activeMembers.map(({ id }) => (
            <Item
              key={id}
              title={nameOrYou(id)}
              leading={<MemberAvatar memberId={id} />}
              {...choiceOf(id)}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}

interface Props extends Pick<PersonProps, 'waitingText'> {
  people: ImportedPerson[];
  matches: (string | null)[];
  onChange(matches: (string | null)[]): void;
}

export function ImportPeople({ people, matches, onChange, waitingText }: Props): ReactNode {
  const { t } = useTranslation('transfer');
  const { myId } = useGroup();

  /** A member stands for one person, so whoever had them becomes a guest. */
  function match(place: number, memberId: string | null): void {
    const next = matches.map((held) => (held === memberId ? null : held));
    next[place] = memberId;
    onChange(next);
  }

  return (
    <Section title={t('people.title')}>
      <Text variant="meta" color="muted">
        {t('people.hint')}
      </Text>
      {!matches.includes(myId) && <Notice message={t('people.notMe')} />}
      {people.map((person, place) => (
        <PersonCard
          key={place}
          person={person}
          memberId={matches[place] ?? null}
          onMatch={(memberId) => match(place, memberId)}
          waitingText={waitingText}
        />
      ))}
    </Section>
  );
}
