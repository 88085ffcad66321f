import { memo, type ReactNode, useState } from 'react';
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
import { type DraftForm, useReading } from './useDraftForm';

interface Props {
  editor: DraftForm;
  dateLabel: string;
  /** Stands under the date. */
  children?: ReactNode;
}

function DraftSplit({ editor }: { editor: DraftForm }): ReactNode {
  const { draft, errors, change } = editor;
  const reading = useReading(editor);
  return (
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
  );
}

/** What every expense needs, whether it happens once or repeats. */
export const DraftFields = memo(function DraftFields({
  editor,
  dateLabel,
  children,
}: Props): ReactNode {
  const { form, draft, errors, change } = editor;
  // The category follows the title only until someone has chosen one.
  const [followsTitle, setFollowsTitle] = useState(
    form.getValues('title') === '' && form.getValues('category') === 'other',
  );
  return (
    <>
      <TitleField
        editor={editor}
        onRecognise={(category = 'other') => {
          if (followsTitle && category !== form.getValues('category')) change({ category });
        }}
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
            editor={editor}
            onChange={(category) => {
              setFollowsTitle(false);
              change({ category });
            }}
          />
        </View>
      </Row>
      {children}
      <PayerPicker editor={editor} />
      <DraftSplit editor={editor} />
    </>
  );
});

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 150 },
});
