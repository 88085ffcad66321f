import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/group/MemberPicker';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useGroup } from '@/context/GroupContext';
import { useStableCallback } from '@/hooks/useStableCallback';

import { PortionCurrency } from './ForeignFields';
import { PortionList } from './PortionList';
import { type DraftForm, useReading } from './useDraftForm';

const PayerChips = memo(MemberPicker);

export function PayerPicker({ editor }: { editor: DraftForm }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { payers, kind } = editor.draft;
  const { several, memberIds } = payers;

  const pick = useStableCallback((memberId: string) => {
    const others = several ? memberIds.filter((id) => id !== memberId) : [];
    const unticks = several && memberIds.includes(memberId);
    editor.change({ payers: { ...payers, memberIds: unticks ? others : [...others, memberId] } });
  });

  return (
    <PayerChips
      oneLine
      label={t(`payers.${kind}.label`)}
      multiple={several}
      selectedIds={memberIds}
      error={several ? undefined : editor.errors.payers?.message}
      onPick={pick}
    />
  );
}

function Payments({ editor }: { editor: DraftForm }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { draft, errors, change } = editor;
  const { payers, kind } = draft;
  const reading = useReading(editor);
  return (
    <PortionList
      label={t(`payers.${kind}.list`)}
      memberIds={payers.memberIds}
      typed={payers.typed}
      portions={reading.payers}
      error={errors.payers?.message}
      entryLabel={(name) => t(`payers.${kind}.entry`, { name })}
      onChange={(memberIds, typed) => change({ payers: { ...payers, memberIds, typed } })}
    />
  );
}

export function SeveralPayers({ editor }: { editor: DraftForm }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { myId } = useGroup();
  const { draft, change } = editor;
  const { payers, kind } = draft;
  return (
    <Column gap="small">
      <SwitchRow
        icon="people-outline"
        label={t(`payers.${kind}.several`)}
        value={payers.several}
        onChange={(several) =>
          change({ payers: { ...payers, several, memberIds: [payers.memberIds[0] ?? myId] } })
        }
      />
      {payers.several && (
        <>
          <PortionCurrency editor={editor} list="payers" />
          <Payments editor={editor} />
        </>
      )}
    </Column>
  );
}
