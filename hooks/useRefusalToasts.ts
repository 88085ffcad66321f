import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/format/problems';
import { NOT_SAVED_HREF } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { useNotSaved } from './useNotSaved';

/** Tells the user whenever the server turns a write down. */
export function useRefusalToasts(): void {
  const { t } = useTranslation();
  const notSaved = useNotSaved();
  const told = useRef(notSaved);

  useEffect(() => {
    const toldIds = new Set(
      told.current.flatMap(({ writes }) => writes.map(({ writeId }) => writeId)),
    );
    told.current = notSaved;
    const fresh = notSaved.find(({ writes }) =>
      writes.some(({ writeId }) => !toldIds.has(writeId)),
    );
    if (!fresh) return;
    showToast(t('banner.refused', { reason: describeError(fresh.refusal) }), {
      isError: true,
      action: { label: t('banner.review'), onPress: () => router.navigate(NOT_SAVED_HREF) },
    });
  }, [notSaved, t]);
}
