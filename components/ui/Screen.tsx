import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { goBack } from '@/lib/navigation';

import type { ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './keyboard';
import { Column, Row } from './Stack';
import { SyncBanner } from './SyncBanner';
import { Text } from './Text';

/** The page colour, and one column clear of the phone's edges. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: useTheme().colors.page,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

export interface ScreenProps {
  title: string;
  /** The parent screen's address, or a back action of the screen's own. */
  back?: string | ButtonAction;
  /** Stands beside the back button. */
  place?: ReactNode;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  add?: ButtonAction;
  /** A `ScreenBody` or a `List`. */
  children: ReactNode;
}

const LONGEST_LARGE_TITLE = 14;

export function Screen({ title, back, place, actions, add, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const backAction =
    typeof back === 'string' ? { label: t('actions.back'), onPress: () => goBack(back) } : back;
  return (
    <Page>
      <Column gap="tight" style={[styles.header, !backAction && styles.headerAlone]}>
        {backAction && (
          <Row gap="hair" style={styles.topRow}>
            <IconButton icon="chevron-back" {...backAction} />
            <Row fill>{place}</Row>
            {actions}
          </Row>
        )}
        <Row gap="tight" style={styles.titleRow}>
          <Text
            role="heading"
            variant={title.length > LONGEST_LARGE_TITLE ? 'heading' : 'title'}
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {title}
          </Text>
          {!backAction && actions}
          {add && <IconButton icon="add" filled {...add} />}
        </Row>
        <SyncBanner />
      </Column>
      {children}
    </Page>
  );
}

/** Scrolling content, with sections spaced apart and the focused field kept above the keyboard. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.section;
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={SPACE.section * 2}
      contentContainerStyle={[styles.body, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...COLUMN, flex: 1 },
  header: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small },
  headerAlone: { paddingTop: SPACE.section },
  topRow: { marginStart: -SPACE.between },
  titleRow: { minHeight: TOUCH_SIZE },
  body: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.small, gap: SPACE.section },
});
