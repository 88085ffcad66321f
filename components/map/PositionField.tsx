import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { formatCoordinates } from '@/lib/map/coordinates';
import { askForPosition } from '@/lib/map/my-position';
import type { Position } from '@/shared/records/kinds/places';

import { MapView } from './MapView';
import { SearchOverMap } from './SearchOverMap';
import type { Spot } from './spot';

interface Props {
  value: Position | null;
  /** `found` is the search result that the position came from, if it did. */
  onChange(position: Position, found?: Spot): void;
}

const CHOSEN_PIN = { id: 'chosen', name: '', category: 'other' } as const;
const ON_CHOSEN = { on: 'selected' } as const;

function PositionPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('map');
  const { records } = useRecords('places');
  const spots = useMemo(
    () => (value ? [...records, { ...CHOSEN_PIN, ...value }] : records),
    [records, value],
  );
  const locate = useAction(async () => {
    const position = await askForPosition();
    if (position) onChange(position);
  });
  return (
    <SearchOverMap
      ground="card"
      onPick={(spot) => onChange({ lat: spot.lat, lng: spot.lng }, spot)}
    >
      <Button
        label={t('useMyPosition')}
        icon="locate"
        look="tinted"
        tone="secondary"
        compact
        busy={locate.isRunning}
        onPress={locate.run}
      />
      <Text variant="meta" color="muted" centered style={styles.hint}>
        {t('holdToChoose')}
      </Text>
      <MapView
        style={styles.map}
        spots={spots}
        selectedId={CHOSEN_PIN.id}
        focus={value ? ON_CHOSEN : undefined}
        onHold={onChange}
      />
    </SearchOverMap>
  );
}

export function PositionField({ value, onChange, error }: Props & { error?: string }): ReactNode {
  const { t } = useTranslation('map');
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('position')}
        error={error}
        icon="location-outline"
        text={value ? formatCoordinates(value) : t('choosePosition')}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={open} title={t('position')} onClose={() => setOpen(false)}>
        <PositionPicker
          value={value}
          onChange={(position, found) => {
            setOpen(false);
            onChange(position, found);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: SPACE.tight },
  map: { flex: 1, marginBottom: SPACE.gutter },
});
