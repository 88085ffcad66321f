import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { EditorExit } from '@/hooks/useEditorExit';
import { confirm } from '@/lib/confirm';

/** Asks before any way out of an editor drops what was entered. */
export function useLeaveQuestion(isDirty: boolean, exit: EditorExit): void {
  const { t } = useTranslation();
  const screen = useNavigation();

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('editor.discardTitle'),
      message: t('editor.discardHint'),
      confirmLabel: t('editor.discard'),
      cancelLabel: t('editor.keepEditing'),
      destructive: true,
    };
    if (exit.isFinished() || (await confirm(question))) screen.dispatch(data.action);
  });

  // The router answers a browser's Back by resetting its state, which no screen can prevent.
  const closeInsteadOfBack = useEffectEvent((event: NavigateEvent) => {
    const isBack = event.navigationType === 'traverse' && event.userInitiated;
    if (!isBack || !event.cancelable || !screen.isFocused()) return;
    event.preventDefault();
    exit.close();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return undefined;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // Older browsers lack the Navigation API.
    window.navigation?.addEventListener('navigate', (event) => closeInsteadOfBack(event), {
      signal,
    });
    return () => listening.abort();
  }, [isDirty]);
}
