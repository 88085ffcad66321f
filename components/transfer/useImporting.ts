import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useGroup } from '@/context/GroupContext';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import type { EditorExit } from '@/hooks/useEditorExit';
import { successFeedback } from '@/lib/device/haptics';
import type { PickedFile } from '@/lib/device/pick-file';
import { describeError } from '@/lib/format/problems';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import type { ImportOptions, ImportSummary } from '@/shared/transfer/import';

import type { Progress } from './ImportProgress';
import { useImportRequest } from './useImportRequest';

interface Importing {
  start(answers: ImportOptions): void;
  /** Null unless it is under way. */
  progress: Progress | null;
  problem: string | undefined;
}

const t = i18n.getFixedT(null, 'transfer');

export function describeContents(summary: ImportSummary): string {
  const expenses = t('file.expenses', { count: summary.expenses });
  const count = summary.repayments;
  return count === 0 ? expenses : t('file.withRepayments', { expenses, count });
}

export function useImporting(file: PickedFile, exit: EditorExit): Importing {
  const { newId } = useServices();
  const { replica } = useAccount();
  const { group } = useGroup();
  const navigation = useNavigation();
  const request = useImportRequest();
  // Every try has the same id, so one that follows a lost reply succeeds and adds nothing.
  const [attempt] = useState(() => ({ writeId: newId(), currency: group.currency }));
  const [progress, setProgress] = useState<Progress | null>(null);
  const [problem, setProblem] = useState<string>();

  const { run } = useAction(
    async (answers: ImportOptions) => {
      const onProgress = (fraction: number): void =>
        setProgress((held) => {
          if (held?.stage !== 'sending') return held;
          return fraction < 1 ? { ...held, fraction } : { stage: 'adding' };
        });
      setProgress({ stage: 'sending', fraction: 0 });
      const summary = await request(file, { ...answers, ...attempt }, { onProgress });
      setProgress({ stage: 'downloading' });
      await replica.sync();
      successFeedback();
      showToast(t('import.done', { contents: describeContents(summary) }));
      // The import goes on if the user closes the screen.
      if (navigation.isFocused()) exit.finish();
    },
    (error) => {
      const reason = describeError(error);
      setProgress(null);
      setProblem(reason);
      if (!navigation.isFocused()) showToast(t('import.failed', { reason }), { isError: true });
    },
  );
  return { start: run, progress, problem };
}
