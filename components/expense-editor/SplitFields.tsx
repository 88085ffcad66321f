import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/ui/Choice';
import { Column } from '@/components/ui/Stack';
import type { Portions } from '@/lib/expense-draft/portions';
import type { SplitDraft } from '@/lib/expense-draft/split-draft';
import type { SplitMode } from '@/shared/money/split';

import { PortionList } from './PortionList';

interface Props {
  modes: readonly SplitMode[];
  split: SplitDraft;
  portions: Portions;
  owed: ReadonlyMap<string, number>;
  error?: string;
  onChange(split: SplitDraft): void;
  /** Stands between the mode and the people. */
  children?: ReactNode;
}

export function SplitFields({ modes, split, onChange, children, ...list }: Props): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { mode, memberIds, typed } = split;
  return (
    <Column gap="small">
      <Segmented
        label={t('split.label')}
        options={modes.map((value) => ({ value, label: t(`split.modes.${value}`) }))}
        value={mode}
        onChange={(next) => onChange({ ...split, mode: next })}
      />
      {children}
      <PortionList
        {...list}
        label={t('split.between')}
        memberIds={memberIds}
        typed={typed[mode] ?? {}}
        entryLabel={mode === 'equal' ? undefined : (name) => t(`split.entry.${mode}`, { name })}
        onChange={(ids, texts) =>
          onChange({ mode, memberIds: ids, typed: { ...typed, [mode]: texts } })
        }
      />
    </Column>
  );
}
