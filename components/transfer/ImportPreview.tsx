import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorFrame, type EditorFrameProps } from '@/components/form/EditorFrame';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Item } from '@/components/ui/Item';
import { Notice } from '@/components/ui/Notice';
import { useGroup } from '@/context/GroupContext';
import type { DateOrder } from '@/shared/transfer/import';
import { matchPeople } from '@/shared/transfer/match-people';

import { ImportNotes } from './ImportNotes';
import { ImportPeople } from './ImportPeople';
import { ImportProgress } from './ImportProgress';
import { DateOrderSection, RatesSection } from './ImportQuestions';
import { describeContents, useImporting } from './useImporting';
import type { ChosenFile } from './useImportRequest';
import { useRates } from './useRates';

function FileCard({ file, summary, onDrop }: ChosenFile & { onDrop?(): void }): ReactNode {
  const { t } = useTranslation('transfer');
  return (
    <Card>
      <Item
        title={file.name}
        subtitle={describeContents(summary)}
        leading={<IconDisc name="document-text-outline" />}
        trailing={
          onDrop && (
            <IconButton icon="close-circle" color="muted" label={t('file.drop')} onPress={onDrop} />
          )
        }
      />
      {summary.hasTotals ? (
        <Notice tone="secondary" icon="checkmark-circle-outline" message={t('file.totalsAgree')} />
      ) : (
        <Notice message={t('file.noTotals')} />
      )}
    </Card>
  );
}

interface Props {
  frame: Pick<EditorFrameProps, 'title' | 'subtitle' | 'exit'>;
  chosen: ChosenFile;
  onDrop(): void;
}

export function ImportPreview({ frame, chosen, onDrop }: Props): ReactNode {
  const { t } = useTranslation(['transfer', 'common']);
  const { activeMembers } = useGroup();
  const rates = useRates(chosen);
  const summary = rates.summary ?? chosen.summary;
  const { dateQuestion, people } = summary;
  const [matches, setMatches] = useState(() =>
    matchPeople(
      // Someone who has left is not today's member of the same name.
      people.map(({ name, hasLeft }) => (hasLeft ? null : name)),
      activeMembers,
    ),
  );
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const [wasTried, setTried] = useState(false);
  const { start, progress, problem } = useImporting(chosen.file, frame.exit);

  const isDateOpen = dateQuestion !== null && !dateOrder;
  const answers = rates.values &&
    !isDateOpen && { people: matches, rates: rates.values, dateOrder };

  function submit(): void {
    setTried(true);
    if (answers) start(answers);
  }

  if (progress)
    return (
      <EditorFrame {...frame}>
        <FileCard file={chosen.file} summary={summary} />
        <ImportProgress {...progress} />
      </EditorFrame>
    );
  return (
    <EditorFrame
      {...frame}
      isDirty
      save={{ label: t('import.action'), onPress: submit }}
      error={wasTried && !answers ? t('common:editor.checkFields') : problem}
    >
      <FileCard file={chosen.file} summary={summary} onDrop={onDrop} />
      {dateQuestion && (
        <DateOrderSection
          question={dateQuestion}
          value={dateOrder}
          onChange={setDateOrder}
          showProblem={wasTried}
        />
      )}
      {rates.fields.length > 0 && <RatesSection rates={rates} showProblems={wasTried} />}
      <ImportPeople
        people={people}
        matches={matches}
        onChange={setMatches}
        waitingText={t(rates.values && !rates.error ? 'people.converting' : 'people.needsRate')}
      />
      <ImportNotes summary={summary} />
    </EditorFrame>
  );
}
