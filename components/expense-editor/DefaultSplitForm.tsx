import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorFrame } from '@/components/form/EditorFrame';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useGroupRequests } from '@/hooks/useGroupRequests';
import { successFeedback } from '@/lib/device/haptics';
import {
  defaultSplitDraftSchema,
  previewOwed,
  readSplit,
  splitDraftOf,
  startingSplit,
  withoutRemoved,
} from '@/lib/expense-draft/split-draft';
import { formatMoney } from '@/lib/format/money';
import { showToast } from '@/lib/toast';
import { DEFAULT_SPLIT_MODES } from '@/shared/money/default-split';

import { DefaultSplitNotice } from './ExpenseNotices';
import { SplitFields } from './SplitFields';
import { describeProblem } from './words';

const EXAMPLE_MINOR = 10_000;

export function DefaultSplitForm(): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const requests = useGroupRequests();
  const { group, members, activeMembers, href, nameOrYou } = useGroup();
  const { currency, defaultSplit } = group;
  const exit = useEditorExit(href('expenses'));
  const { control, handleSubmit } = useCheckedForm(
    defaultSplitDraftSchema(currency),
    {
      shares: defaultSplit
        ? withoutRemoved(splitDraftOf(defaultSplit, currency), members)
        : startingSplit(group, members),
    },
    (issue) => describeProblem(issue, nameOrYou),
  );
  const { isDirty } = useFormState({ control });
  const {
    field: { value: split, onChange },
    fieldState,
  } = useController({ control, name: 'shares' });
  const portions = readSplit(split, { currency });

  const save = useAction(
    handleSubmit(async (checked) => {
      // Equal among everyone is what no default means, and that never needs another look.
      const isPlain =
        checked.splitMode === 'equal' && checked.shares.length === activeMembers.length;
      await requests.setDefaultSplit(isPlain ? null : checked);
      successFeedback();
      showToast(t('defaultSplit.saved'));
      exit.finish();
    }),
  );

  return (
    <EditorFrame
      title={t('defaultSplit.title')}
      subtitle={group.name}
      exit={exit}
      isDirty={isDirty}
      save={{ onPress: save.run, busy: save.isRunning }}
    >
      <Text color="muted">{t('defaultSplit.intro')}</Text>
      <DefaultSplitNotice />
      <SplitFields
        modes={DEFAULT_SPLIT_MODES}
        split={split}
        portions={portions}
        owed={previewOwed(EXAMPLE_MINOR, split.mode, portions, members)}
        error={fieldState.error?.message}
        onChange={onChange}
      />
      <Text variant="meta" color="muted">
        {t('defaultSplit.example', { amount: formatMoney(EXAMPLE_MINOR, currency) })}
      </Text>
    </EditorFrame>
  );
}
