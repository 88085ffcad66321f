import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ImportSummary } from '@/shared/transfer/import';

/** What does not come over exactly as the file has it. */
export function ImportNotes({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation('transfer');
  const lines = [
    ...summary.notes.map(({ code, count, firstRows }) => {
      const more = count - firstRows.length;
      const rows = firstRows.join(', ');
      return {
        where: more > 0 ? t('notes.rowsAndMore', { rows, more }) : t('notes.rows', { rows, count }),
        what: t(`notes.${code}`, { addedGuest: summary.people.at(-1)?.name }),
      };
    }),
    ...summary.ignoredColumns.map((name) => ({
      where: t('notes.column', { name }),
      what: t('notes.ignoredColumn'),
    })),
  ];
  if (lines.length === 0) return null;
  return (
    <Section title={t('notes.title')}>
      <Card>
        {lines.map(({ where, what }, place) => (
          <Column key={place} gap="hair">
            <Text variant="label">{where}</Text>
            <Text variant="meta" color="muted">
              {what}
            </Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
