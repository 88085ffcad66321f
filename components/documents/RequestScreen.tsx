import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/group/DetailScreen';
import { GroupScreen } from '@/components/group/GroupScreen';
import { MemberAvatar } from '@/components/group/MemberAvatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { LoadState } from '@/components/ui/LoadState';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { ownRecordId } from '@/shared/records/own-record-id';

import { AnswerButton } from './AnswerButton';
import { RequestStanding } from './RequestCard';
import { useAnswer } from './useAnswer';
import { type ShownRequest, useRequests } from './useDocuments';

const PARENT = 'documents?view=requests';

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
            onPress={() => router.navigate(href(`documents/${documentId}`))}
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
      <GroupScreen title={t('requests.title')} parent={PARENT}>
        <LoadState load={load} />
      </GroupScreen>
    );
  }

  const { title, askedIds, awaitedIds, fulfilled } = request;
  const leftIds = askedIds.filter((asked) => !fulfilled[asked] && !awaitedIds.includes(asked));
  return (
    <DetailScreen
      title={title}
      kindName={t('requests.title')}
      parent={PARENT}
      editorHref={href('documents/edit-request', { id })}
      onDelete={() => writer.removeWithUndo([id])}
    >
      <RequestStanding request={request} />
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
    </DetailScreen>
  );
}
