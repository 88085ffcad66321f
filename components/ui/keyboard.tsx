import { type ComponentType, Fragment, type PropsWithChildren, type RefAttributes } from 'react';
import { Platform, ScrollView, View, type ViewProps } from 'react-native';
import type {
  KeyboardAwareScrollViewProps,
  KeyboardAwareScrollViewRef,
  KeyboardStickyViewProps,
} from 'react-native-keyboard-controller';

interface KeyboardParts {
  KeyboardProvider: ComponentType<PropsWithChildren>;
  KeyboardAwareScrollView: ComponentType<
    KeyboardAwareScrollViewProps & RefAttributes<KeyboardAwareScrollViewRef>
  >;
  KeyboardStickyView: ComponentType<KeyboardStickyViewProps>;
  KeyboardAvoidingView: ComponentType<ViewProps & { behavior?: 'padding' }>;
}

const BROWSER_PARTS: KeyboardParts = {
  KeyboardProvider: Fragment,
  KeyboardAwareScrollView: ScrollView,
  KeyboardStickyView: View,
  KeyboardAvoidingView: View,
};

/** A browser makes room for the keyboard itself, and so is spared this library and Reanimated. */
export const {
  KeyboardProvider,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  KeyboardAvoidingView,
}: KeyboardParts =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'web' ? BROWSER_PARTS : require('react-native-keyboard-controller');
