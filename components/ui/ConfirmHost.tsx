import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWatched } from '@/hooks/useWatched';
import { openQuestion } from '@/lib/confirm';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question that `confirm` asks. */
export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const question = useWatched(openQuestion);
  if (!question) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    destructive,
    answer,
  } = question;
  return (
    <Sheet visible title={title} onClose={() => answer(false)}>
      <Text color="muted">{message}</Text>
      <Button
        label={confirmLabel}
        tone={destructive ? 'error' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={cancelLabel} look="tinted" tone="muted" onPress={() => answer(false)} />
    </Sheet>
  );
}
