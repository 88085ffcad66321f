import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useGroup } from '@/context/GroupContext';

import { GuestSheet } from './GuestSheet';

export function AddPeopleButtons(): ReactNode {
  const { t } = useTranslation('members');
  const { isOwner, href } = useGroup();
  const [addingGuest, setAddingGuest] = useState(false);
  const look = { look: 'tinted', tone: 'secondary', compact: true, style: styles.button } as const;
  return (
    <Row wrap gap="small">
      {isOwner && (
        <Button
          {...look}
          label={t('invite')}
          icon="paper-plane-outline"
          onPress={() => router.navigate(href('invite'))}
        />
      )}
      <Button
        {...look}
        label={t('guest.addTitle')}
        icon="person-add-outline"
        onPress={() => setAddingGuest(true)}
      />
      {addingGuest && <GuestSheet onClose={() => setAddingGuest(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
