import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { LinkLine } from '@/components/ui/LinkLine';
import { useGroup } from '@/context/GroupContext';
import type { Shown } from '@/lib/sync/overlay';

import { describeDocument, iconOfDocument } from './document-looks';
import { UploadProgress } from './UploadProgress';
import { useLinked } from './useDocuments';

interface Props {
  document: Shown<'documents'>;
  /** For the event's own screen. */
  hideEvent?: boolean;
}

export function DocumentCard({ document, hideEvent }: Props): ReactNode {
  const { href } = useGroup();
  const event = useLinked('events', hideEvent ? null : document.eventId);
  return (
    <Card onPress={() => router.navigate(href(`documents/${document.id}`))}>
      <Item
        leading={<IconDisc name={iconOfDocument(document)} />}
        title={document.title}
        subtitle={describeDocument(document)}
      >
        {event && <LinkLine icon="calendar-outline" name={event.title} />}
        {document.pending && <UploadProgress documentId={document.id} />}
      </Item>
    </Card>
  );
}
