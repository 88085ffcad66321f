import type { IconName } from '@/constants/icons';
import { i18n } from '@/lib/i18n';
import { typeName } from '@/shared/files';
import { megabytes } from '@/shared/limits';
import type { DocumentKind, GroupDocument } from '@/shared/records/kinds/documents';

export const KIND_ICONS: Record<DocumentKind | 'receipt', IconName> = {
  ticket: 'ticket-outline',
  reservation: 'bed-outline',
  receipt: 'receipt-outline',
  other: 'document-text-outline',
};

/** A document of no particular kind that belongs to an expense is its receipt. */
function shownKind({ kind, expenseId }: GroupDocument): keyof typeof KIND_ICONS {
  return kind === 'other' && expenseId ? 'receipt' : kind;
}

export function iconOfDocument(document: GroupDocument): IconName {
  return KIND_ICONS[shownKind(document)];
}

function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Such as "PDF · 1.2 MB". */
export function describeFile({ mime, sizeBytes }: { mime: string; sizeBytes: number }): string {
  const size = megabytes(sizeBytes);
  return joinFacts(
    typeName(mime),
    size < 1
      ? i18n.t('documents:file.kilobytes', { size: Math.ceil(size * 1024) })
      : i18n.t('documents:file.megabytes', { size: Math.round(size * 10) / 10 }),
  );
}

export function describeDocument(document: GroupDocument): string {
  const kind = shownKind(document);
  return joinFacts(kind !== 'other' && i18n.t(`documents:kinds.${kind}`), describeFile(document));
}
