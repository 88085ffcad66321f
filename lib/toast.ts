import Toast from 'react-native-toast-message';

import { describeError } from './format/problems';

export interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({
    type: 'plain',
    text1: message,
    props: options,
    visibilityTime: options.action || options.isError ? 6000 : 3000,
  });
}

export function showError(error: unknown): void {
  showToast(describeError(error), { isError: true });
}
