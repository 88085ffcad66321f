import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useGroup } from '@/context/GroupContext';
import { useRecordWriter } from '@/hooks/useRecordWriter';

import { DocumentCard } from './DocumentCard';
import { OfferDocument } from './OfferDocument';
import { useDocuments, useLinked } from './useDocuments';

/** A ticket may be in the group before its event is, so those with no event are offered too. */
function EventDocuments({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('documents');
  const { documents } = useDocuments();
  const writer = useRecordWriter('documents');
  return (
    <Section title={t('linked.documents')}>
      {documents
        .filter((document) => document.eventId === eventId)
        .map((document) => (
          <DocumentCard key={document.id} document={document} hideEvent />
        ))}
      <OfferDocument
        label={t('linked.attachDocument')}
        icon="attach"
        look="tinted"
        tone="secondary"
        mightServe={(document) => !document.eventId && !document.expenseId}
        editorQuery={{ eventId }}
        onPick={(id) => void writer.patch(id, { eventId })}
      />
    </Section>
  );
}

function Receipts({ expenseId }: { expenseId: string }): ReactNode {
  const { t } = useTranslation('documents');
  const { href } = useGroup();
  const title = useLinked('expenses', expenseId)?.title ?? '';
  const receipts = useDocuments().documents.filter((document) => document.expenseId === expenseId);
  return (
    <Section title={t(receipts.length > 1 ? 'linked.receipts' : 'kinds.receipt')}>
      {receipts.map((document) => (
        <DocumentCard key={document.id} document={document} />
      ))}
      <Button
        label={t('linked.attachReceipt')}
        icon="attach"
        look="tinted"
        tone="secondary"
        onPress={() => router.navigate(href('documents/edit', { expenseId, title }))}
      />
    </Section>
  );
}

/** An event's documents or an expense's receipts, with a way to attach one. */
export function LinkedDocuments(props: { eventId: string } | { expenseId: string }): ReactNode {
  if (!useGroup().group.tools.includes('documents')) return null;
  return 'eventId' in props ? <EventDocuments {...props} /> : <Receipts {...props} />;
}
