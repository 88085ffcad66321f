import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount, useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { uploadForm } from '@/lib/api/upload-form';
import { pickAvatar } from '@/lib/device/pick-avatar';

const PATH = '/me/avatar';

export function AvatarEditor(): ReactNode {
  const { t } = useTranslation('account');
  const session = useSession();
  const { user, replica } = useAccount();

  const choose = useAction(async () => {
    const photo = await pickAvatar();
    if (!photo) return;
    await session.updateUser(await replica.api.put(PATH, uploadForm(photo)));
  });
  const remove = useAction(async () => session.updateUser(await replica.api.delete(PATH)));

  return (
    <Column style={styles.centered}>
      <Avatar name={user.displayName} avatarUrl={user.avatarUrl} size={96} />
      <Row wrap gap="small" style={styles.centered}>
        <Button
          label={t(user.avatarUrl ? 'photo.change' : 'photo.add')}
          icon="image-outline"
          look="tinted"
          compact
          busy={choose.isRunning}
          onPress={choose.run}
        />
        {user.avatarUrl !== null && (
          <Button
            label={t('photo.remove')}
            look="tinted"
            tone="muted"
            compact
            busy={remove.isRunning}
            onPress={remove.run}
          />
        )}
      </Row>
      <Text variant="meta" color="muted" centered>
        {t('photo.hint')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
