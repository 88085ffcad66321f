import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/components/ui/keyboard';
import { Page } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE, TOUCH_SIZE } from '@/constants/layout';
import type { EditorExit } from '@/hooks/useEditorExit';
import { useTheme } from '@/hooks/useTheme';

import { useLeaveQuestion } from './useLeaveQuestion';

export interface EditorFrameProps {
  title: string;
  /** The group's name, in a group's editor. */
  subtitle?: string;
  exit: EditorExit;
  /** Whether leaving would lose something, and so asks first. */
  isDirty?: boolean;
  save?: Partial<ButtonAction> & { onPress(): void; busy?: boolean };
  /** Shown above Save, where it is seen however far the form is scrolled. */
  error?: string;
  /** An icon button opposite Close. */
  action?: ReactNode;
  /** For a form that brings a part of itself into view. */
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

const SAVE_BAR_HEIGHT = 76;

export function EditorFrame({
  title,
  subtitle,
  exit,
  isDirty = false,
  save,
  error,
  action,
  scrollRef,
  children,
}: EditorFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useLeaveQuestion(isDirty, exit);

  return (
    <Page>
      <Row gap="tight" style={styles.header}>
        <IconButton icon="close" label={t('actions.close')} onPress={exit.close} />
        <View style={styles.titles}>
          <Text role="heading" variant="strong" centered>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" centered numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.action}>{action}</View>
      </Row>
      <KeyboardAwareScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        bottomOffset={SAVE_BAR_HEIGHT + SPACE.section * 2}
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      {save && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Column
            gap="small"
            style={[
              styles.saveBar,
              {
                backgroundColor: colors.page,
                borderColor: colors.hairline,
                paddingBottom: bottom + SPACE.between,
              },
            ]}
          >
            <FieldError message={error} />
            <Button {...save} label={save.label ?? t('actions.save')} />
          </Column>
        </KeyboardStickyView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.small },
  titles: { flex: 1 },
  action: { minWidth: TOUCH_SIZE },
  fields: { padding: SPACE.gutter, paddingTop: SPACE.small, gap: SPACE.inside },
  saveBar: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.between, borderTopWidth: 1 },
});
