import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/group/DetailScreen';
import { GroupScreen } from '@/components/group/GroupScreen';
import { Card } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { LoadState } from '@/components/ui/LoadState';
import { KIND_REGISTRY, TOOL_REGISTRY } from '@/constants/tools';
import { useGroup } from '@/context/GroupContext';
import { useRecord } from '@/hooks/useRecords';
import { formatInstant } from '@/lib/format/dates';

import { describeDocument, iconOfDocument } from './document-looks';
import { DocumentPreview } from './DocumentPreview';
import { UploadProgress } from './UploadProgress';
import { useDeleteDocument } from './useDeleteDocument';
import { useLinked } from './useDocuments';

function LinkedItem({ kind, id }: { kind: 'events' | 'expenses'; id: string }): ReactNode {
  const { t } = useTranslation('documents');
  const { href } = useGroup();
  const record = useLinked(kind, id);
  const { tool } = KIND_REGISTRY[kind];
  return (
    record && (
      <Item
        leading={<IconDisc name={TOOL_REGISTRY[tool].icon} />}
        title={record.title}
        subtitle={t(`detail.linked.${kind}`)}
        trailing={<Icon name="chevron-forward" color="muted" />}
        onPress={() => router.navigate(href(`${tool}/${id}`))}
      />
    )
  );
}

export function DocumentScreen(): ReactNode {
  const { t } = useTranslation('documents');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { href, nameOf, myId } = useGroup();
  const { record: document, load } = useRecord('documents', id);
  const deleteDocument = useDeleteDocument();

  if (!document) {
    return (
      <GroupScreen title={t('detail.title')} parent="documents">
        <LoadState load={load} />
      </GroupScreen>
    );
  }

  const { eventId, expenseId, uploadedBy } = document;
  return (
    <DetailScreen
      title={document.title}
      kindName={t('detail.title')}
      parent="documents"
      editorHref={href('documents/edit', { id })}
      onDelete={() => deleteDocument(document)}
    >
      {document.pending && <UploadProgress documentId={id} />}
      <DocumentPreview key={id} document={document} />
      <Card>
        <Item
          leading={<IconDisc name={iconOfDocument(document)} />}
          title={describeDocument(document)}
          subtitle={t(uploadedBy === myId ? 'detail.addedByMe' : 'detail.addedBy', {
            name: nameOf(uploadedBy),
            when: formatInstant(document.createdAt),
          })}
        />
        {eventId ? <LinkedItem kind="events" id={eventId} /> : null}
        {expenseId ? <LinkedItem kind="expenses" id={expenseId} /> : null}
      </Card>
    </DetailScreen>
  );
}
