import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { MemberAvatar } from '@/components/group/MemberAvatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { LoadState } from '@/components/ui/LoadState';
import { ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { ownRecordId } from '@/shared/records/own-record-id';

import { AnswerButton } from './AnswerButton';
import { EditAndDelete } from './EditAndDelete';
import { RequestStanding } from './RequestCard';
import { useAnswer } from './useAnswer';
import { type ShownRequest, useRequests } from './useDocuments';

/** A longer title says what is wanted in detail, so it is shown whole below the header. */
const LONGEST_HEADER_TITLE = 40;

function Answered({ request }: { request: ShownRequest }): ReactNode {
  const { t } = useTranslation('documents');
  const { href, myId, nameOrYou } = useGroup();
  const documents = useRecords('documents').byId;
  const myAnswer = useRecords('answers').byId.get(ownRecordId(request.id, myId));
  const answers = Object.entries(request.fulfilled);
  if (answers.length === 0) return null;
  return (
    <Section title={t('requests.answered')}>
      <Card>
        {answers.map(([memberId, documentId]) => (
          <Item
            key={memberId}
            leading={<MemberAvatar memberId={memberId} />}
            title={nameOrYou(memberId)}
            subtitle={documents.get(documentId)?.title}
            pending={memberId === myId && myAnswer?.pending}
            trailing={<Icon name="chevron-forward" color="muted" />}
            onPress={() => router.push(href(`documents/${documentId}`))}
          />
        ))}
      </Card>
    </Section>
  );
}

function Unanswered({ title, memberIds }: { title: string; memberIds: string[] }): ReactNode {
  const { nameOrYou, memberById } = useGroup();
  if (memberIds.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {memberIds.map((memberId) => (
          <Item
            key={memberId}
            leading={<MemberAvatar memberId={memberId} />}
            title={nameOrYou(memberId)}
            muted={memberById(memberId)?.status !== 'active'}
          />
        ))}
      </Card>
    </Section>
  );
}

export function RequestScreen(): ReactNode {
  const { t } = useTranslation('documents');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { href, myId } = useGroup();
  const { requests, load } = useRequests();
  const writer = useRecordWriter('document-requests');
  const answer = useAnswer();
  const request = requests.find((candidate) => candidate.id === id);

  if (!request || load.status !== 'ready') {
    return (
      <GroupScreen title={t('requests.title')} parent="documents">
        <LoadState load={load} />
      </GroupScreen>
    );
  }

  const { title, askedIds, awaitedIds, fulfilled } = request;
  const fitsHeader = title.length <= LONGEST_HEADER_TITLE;
  const leftIds = askedIds.filter((asked) => !fulfilled[asked] && !awaitedIds.includes(asked));
  return (
    <GroupScreen
      title={fitsHeader ? title : t('requests.title')}
      parent="documents"
      actions={
        <EditAndDelete
          editorHref={href('documents/edit-request', { id })}
          onDelete={() => writer.removeWithUndo([id])}
        />
      }
    >
      <ScreenBody>
        <Column gap="small">
          {!fitsHeader && <Text variant="strong">{title}</Text>}
          <RequestStanding request={request} />
        </Column>
        {askedIds.includes(myId) && (
          <Column gap="tight">
            <AnswerButton request={request} />
            {myId in fulfilled && (
              <Button
                label={t('requests.takeBack')}
                look="plain"
                tone="muted"
                compact
                onPress={() => void answer(id, null)}
              />
            )}
          </Column>
        )}
        <Answered request={request} />
        <Unanswered title={t('requests.awaited')} memberIds={awaitedIds} />
        <Unanswered title={t('requests.left')} memberIds={leftIds} />
      </ScreenBody>
    </GroupScreen>
  );
}
