import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorFrame } from '@/components/form/EditorFrame';
import { NEW_GROUP_HREF } from '@/components/groups/hrefs';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { LoadState } from '@/components/ui/LoadState';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useLedger } from '@/hooks/useLedger';
import { pickDocument } from '@/lib/device/pick-file';
import { describeError } from '@/lib/format/problems';
import { requireFileSize } from '@/shared/files';
import { LIMITS } from '@/shared/limits';

import { ImportPreview } from './ImportPreview';
import { type ChosenFile, DRY_RUN, useImportRequest } from './useImportRequest';

const STEPS = [
  ['export', 'download-outline'],
  ['match', 'people-outline'],
  ['check', 'checkmark-done-outline'],
] as const;

function Instructions(): ReactNode {
  const { t } = useTranslation('transfer');
  return (
    <>
      <Column gap="small">
        <Text role="heading" variant="heading">
          {t('import.heading')}
        </Text>
        <Text color="muted">{t('import.hint')}</Text>
      </Column>
      <Card>
        {STEPS.map(([step, icon]) => (
          <Item key={step} title={t(`steps.${step}.title`)} leading={<IconDisc name={icon} />}>
            <Text variant="meta" color="muted">
              {t(`steps.${step}.hint`)}
            </Text>
          </Item>
        ))}
      </Card>
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation('transfer');
  const { group, href } = useGroup();
  const { expenses, repayments, load } = useLedger();
  const exit = useEditorExit(href('expenses'));
  const request = useImportRequest();
  const [chosen, setChosen] = useState<ChosenFile>();
  const [problem, setProblem] = useState<string>();

  const choose = useAction(
    async () => {
      // Phones and mail apps give a CSV many different types, so the picker shows every file.
      const file = await pickDocument(['*/*']);
      if (!file) return;
      setProblem(undefined);
      requireFileSize(file.sizeBytes, LIMITS.importBytes);
      setChosen({ file, summary: await request(file, {}, DRY_RUN) });
    },
    (error) => setProblem(describeError(error)),
  );

  const frame = { title: t('import.title'), subtitle: group.name, exit };
  if (chosen)
    return <ImportPreview frame={frame} chosen={chosen} onDrop={() => setChosen(undefined)} />;
  if (load.status === 'ready' && expenses.length + repayments.length === 0) {
    const save = { label: t('import.choose'), onPress: choose.run, busy: choose.isRunning };
    return (
      <EditorFrame {...frame} save={save} error={problem}>
        <Instructions />
      </EditorFrame>
    );
  }
  return (
    <EditorFrame {...frame}>
      {load.status === 'ready' ? (
        <EmptyState
          icon="wallet-outline"
          title={t('import.notEmptyTitle')}
          hint={t('errors.import_not_empty')}
          action={{ label: t('import.newGroup'), onPress: () => router.navigate(NEW_GROUP_HREF) }}
        />
      ) : (
        <LoadState load={load} />
      )}
    </EditorFrame>
  );
}
