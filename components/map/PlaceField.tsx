import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui/PickerField';
import { useRecord } from '@/hooks/useRecords';

import { PlacePicker } from './PlacePicker';

interface Props {
  label: string;
  value: string | null | undefined;
  onChange(placeId: string | null): void;
}

export function PlaceField({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('map');
  const place = useRecord('places', value).record;
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon="location-outline"
        text={place?.name ?? t('noPlace')}
        onPress={() => setOpen(true)}
        onClear={value ? () => onChange(null) : undefined}
      />
      <PlacePicker visible={open} title={label} onPick={onChange} onClose={() => setOpen(false)} />
    </>
  );
}
