import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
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
        {event && (
          <Row gap="tight">
            <Icon name="calendar-outline" size={14} color="secondary" />
            <Text variant="meta" color="secondary" numberOfLines={1} style={styles.event}>
              {event.title}
            </Text>
          </Row>
        )}
        {document.pending && <UploadProgress documentId={document.id} />}
      </Item>
    </Card>
  );
}

const styles = StyleSheet.create({
  event: { flex: 1 },
});
