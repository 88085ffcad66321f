import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BRAND } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { lazyHook } from '@/hooks/useLazy';

const useQrLibrary = lazyHook(() => import('react-native-qrcode-svg'));

const CODE_SIZE = 168;
const FRAME_SIZE = CODE_SIZE + 2 * SPACE.inside;

/** Dark on white in both themes, since some cameras cannot read an inverted code. */
export function InviteQr({ link }: { link: string }): ReactNode {
  const { t } = useTranslation('groups');
  const QrCode = useQrLibrary().part?.default;
  return (
    <View accessible role="img" aria-label={t('invite.qr')} style={styles.frame}>
      {QrCode && (
        <QrCode value={link} size={CODE_SIZE} color={BRAND.ink} backgroundColor={BRAND.white} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    padding: SPACE.inside,
    borderRadius: RADIUS.card,
    backgroundColor: BRAND.white,
  },
});
