import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { InvitePreview } from '@/shared/invites';

import { CoverCard } from './CoverCard';

export function InvitedGroup({ preview }: { preview: InvitePreview }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { name, type, peopleCount, ownerName, alreadyMember } = preview;
  return (
    <CoverCard type={type}>
      <Column gap="tight">
        <Text role="heading" variant="heading" centered>
          {name}
        </Text>
        <Text variant="meta" color="muted" centered>
          {t('typeAndPeople', { type: t(`common:groupTypes.${type}`), count: peopleCount })}
        </Text>
        <Text variant="label" color="secondary" centered>
          {alreadyMember ? t('join.alreadyMember') : t('join.invitedBy', { name: ownerName })}
        </Text>
      </Column>
    </CoverCard>
  );
}

interface ChoiceProps {
  guests: InvitePreview['guests'];
  /** A guest's id, null for someone new, or undefined until they have said. */
  value: string | null | undefined;
  onChange(guestId: string | null): void;
}

export function GuestChoice({ guests, value, onChange }: ChoiceProps): ReactNode {
  const { t } = useTranslation('groups');
  return (
    <Field label={t('join.whoAreYou')} hint={t('join.guestHint')}>
      <Row wrap gap="small" role="radiogroup" aria-label={t('join.whoAreYou')}>
        {guests.map(({ id, displayName, joinOrder }) => (
          <Chip
            key={id}
            role="radio"
            label={t('join.asGuest', { name: displayName })}
            leading={<Avatar name={displayName} colorIndex={joinOrder} size={28} />}
            selected={value === id}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip
          role="radio"
          label={t('join.asNew')}
          icon="person-add-outline"
          selected={value === null}
          onPress={() => onChange(null)}
        />
      </Row>
    </Field>
  );
}
