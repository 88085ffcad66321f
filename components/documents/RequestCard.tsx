import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { dayOf, formatDay } from '@/lib/format/dates';

import { AnswerButton } from './AnswerButton';
import type { ShownRequest } from './useDocuments';

/** Who asked and when, and how far it has come. */
export function RequestStanding({ request }: { request: ShownRequest }): ReactNode {
  const { t } = useTranslation('documents');
  const { myId, nameOf } = useGroup();
  const { createdBy, createdAt, fulfilled, awaitedIds, status, pending } = request;
  const answered = Object.keys(fulfilled).length;
  return (
    <Column gap="tight">
      <Text variant="meta" color="muted">
        {t(createdBy === myId ? 'requests.askedByMe' : 'requests.askedBy', {
          name: nameOf(createdBy),
          day: formatDay(dayOf(new Date(createdAt))),
        })}
      </Text>
      <Row wrap gap="tight">
        {status === 'done' ? (
          <Badge label={t('requests.done')} tone="secondary" icon="checkmark" />
        ) : (
          <Badge label={t('requests.count', { answered, total: answered + awaitedIds.length })} />
        )}
        {pending && <PendingBadge />}
      </Row>
    </Column>
  );
}

export function RequestCard({ request }: { request: ShownRequest }): ReactNode {
  const { href, myId } = useGroup();
  const awaitsMe = request.awaitedIds.includes(myId);
  return (
    <Card>
      <Item
        leading={
          <IconDisc
            name={request.status === 'done' ? 'file-tray-full-outline' : 'file-tray-outline'}
            tone={awaitsMe ? 'primary' : 'secondary'}
          />
        }
        title={request.title}
        onPress={() => router.navigate(href(`documents/requests/${request.id}`))}
      >
        <RequestStanding request={request} />
      </Item>
      {awaitsMe && <AnswerButton key={request.id} request={request} compact />}
    </Card>
  );
}
