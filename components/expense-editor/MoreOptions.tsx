import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutChangeEvent, StyleSheet } from 'react-native';

import { FormText } from '@/components/form/FormText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/layout';

import { ForeignFields } from './ForeignFields';
import { SeveralPayers } from './PayerFields';
import type { DraftForm } from './useDraftForm';

interface Props {
  editor: DraftForm;
  /** Asks for the form to be scrolled this far down. */
  onReveal(offset: number): void;
  children?: ReactNode;
}

/** Open from the start when any of it is in use, and whenever it holds an error. */
export function MoreOptions({ editor, onReveal, children }: Props): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { form, draft, isForeign, errors, change } = editor;
  const { several } = draft.payers;
  const isRefund = draft.kind === 'refund';
  const [open, setOpen] = useState(
    isRefund || several || isForeign || form.getValues('note') !== '',
  );
  const justOpened = useRef(false);
  const holdsError =
    errors.note || errors.rate || errors.charged || errors.repeat || (several && errors.payers);
  if (holdsError && !open) setOpen(true);

  function toggle(): void {
    Keyboard.dismiss();
    justOpened.current = !open;
    setOpen(!open);
  }

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (justOpened.current) onReveal(layout.y - TOUCH_SIZE - SPACE.small);
    justOpened.current = false;
  }

  return (
    <>
      <Touchable
        label={t('more.label')}
        aria-expanded={open}
        onPress={toggle}
        style={styles.toggle}
      >
        <Text variant="label" color="primary">
          {t('more.label')}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
        {!open && (
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.contents}>
            {t('more.contents')}
          </Text>
        )}
      </Touchable>
      {open && (
        <Column gap="inside" onLayout={reveal}>
          <ForeignFields editor={editor} />
          <SeveralPayers editor={editor} />
          <SwitchRow
            icon="arrow-undo-outline"
            label={t('refund')}
            hint={t('refundHint')}
            value={isRefund}
            onChange={(on) => change({ kind: on ? 'refund' : 'expense' })}
          />
          {children}
          <FormText control={form.control} name="note" label={t('note')} multiline />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_SIZE,
    marginVertical: -SPACE.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
  },
  contents: { flex: 1, textAlign: 'right' },
});
