import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { Row } from '@/components/ui/Stack';
import { SPLIT_MODES } from '@/shared/money/split';

import { AmountField } from './AmountField';
import { CategoryField } from './CategoryField';
import { PortionCurrency } from './ForeignFields';
import { PayerPicker } from './PayerFields';
import { SplitFields } from './SplitFields';
import { TitleField } from './TitleField';
import type { DraftForm } from './useDraftForm';

interface Props {
  editor: DraftForm;
  dateLabel: string;
  /** Stands under the date. */
  children?: ReactNode;
}

/** What every expense needs, whether it happens once or repeats. */
export function DraftFields({ editor, dateLabel, children }: Props): ReactNode {
  const { draft, reading, errors, change } = editor;
  // The category follows the title only until someone has chosen one.
  const [followsTitle, setFollowsTitle] = useState(
    draft.title === '' && draft.category === 'other',
  );
  return (
    <>
      <TitleField
        editor={editor}
        onRecognise={(category = 'other') => followsTitle && change({ category })}
        onPick={({ title, category }) => {
          setFollowsTitle(false);
          change({ title, category });
        }}
      />
      <AmountField editor={editor} />
      <Row wrap style={styles.pair}>
        <View style={styles.half}>
          <DateField
            label={dateLabel}
            value={draft.date}
            error={errors.date?.message}
            onChange={(date) => change({ date })}
          />
        </View>
        <View style={styles.half}>
          <CategoryField
            value={draft.category}
            onChange={(category) => {
              setFollowsTitle(false);
              change({ category });
            }}
          />
        </View>
      </Row>
      {children}
      <PayerPicker editor={editor} />
      <SplitFields
        modes={SPLIT_MODES}
        split={draft.shares}
        portions={reading.shares}
        owed={reading.owed}
        error={errors.shares?.message}
        onChange={(shares) => change({ shares })}
      >
        {draft.shares.mode === 'exact' && <PortionCurrency editor={editor} list="shares" />}
      </SplitFields>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 150 },
});
