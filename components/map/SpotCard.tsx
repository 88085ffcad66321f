import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { openInMapsApp } from '@/lib/map/maps-app';

import type { Spot } from './spot';
import { SpotItem } from './SpotItem';

interface Props {
  spot: Spot;
  action?: ButtonAction;
  onClose?(): void;
}

export function SpotCard({ spot, action, onClose }: Props): ReactNode {
  const { t } = useTranslation('map');
  const open = useAction(() => openInMapsApp(spot));
  return (
    <Card>
      <SpotItem
        spot={spot}
        wholeAddress
        trailing={
          onClose && (
            <IconButton icon="close" color="muted" label={t('backToList')} onPress={onClose} />
          )
        }
      />
      <Row wrap gap="small">
        <Button
          label={t('openInMaps')}
          icon="navigate-outline"
          look="tinted"
          tone="secondary"
          compact
          style={styles.button}
          onPress={open.run}
        />
        {action && <Button {...action} look="tinted" compact style={styles.button} />}
      </Row>
      {spot.note ? <Text selectable>{spot.note}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
