import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { RecordEditor } from '@/components/form/RecordEditor';
import { ChipChoice } from '@/components/ui/Choice';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Editing } from '@/hooks/useEditing';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { confirm } from '@/lib/confirm';
import { readCoordinates } from '@/lib/map/coordinates';
import {
  PLACE_CATEGORIES,
  placeSchema,
  type Position,
  positionSchema,
} from '@/shared/records/kinds/places';

import { PositionField } from './PositionField';
import { CATEGORY_LOOKS, type Spot } from './spot';

const draftSchema = placeSchema
  .omit({ lat: true, lng: true })
  .extend({
    position: positionSchema.nullable().refine(Boolean, 'positionRequired').pipe(positionSchema),
  })
  .transform(({ position, ...place }) => ({ ...place, ...position }));

/** A new place starts from the route's `at`, `name` and `address`, if it has them. */
export function PlaceForm({ editing }: { editing: Editing<'places'> }): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const {
    at = '',
    name = '',
    address,
  } = useLocalSearchParams<{ at?: string; name?: string; address?: string }>();
  const writer = useRecordWriter('places');
  const { initial } = editing;
  const form = useCheckedForm(
    draftSchema,
    initial
      ? { ...initial, position: { lat: initial.lat, lng: initial.lng } }
      : {
          name,
          position: readCoordinates(at),
          address: address || null,
          category: 'other',
          note: null,
        },
  );
  const { control } = form;
  const position = useController({ control, name: 'position' });
  const category = useController({ control, name: 'category' }).field;

  function move(to: Position, found?: Spot): void {
    position.field.onChange(to);
    if (found?.unsaved !== 'town') return;
    for (const field of ['name', 'address'] as const)
      if (!form.getValues(field)) form.setValue(field, found[field], { shouldValidate: true });
  }

  // It asks first, since an undo could not put the place back on its itineraries and events.
  async function remove(): Promise<boolean> {
    const isSure = await confirm({
      title: t('deleteTitle'),
      message: t('deleteHint'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    return isSure && writer.remove(editing.id);
  }

  return (
    <RecordEditor
      title={t(editing.record ? 'editTitle' : 'newTitle')}
      editing={editing}
      form={form}
      onSave={editing.save}
      onDelete={remove}
    >
      <FormText control={control} name="name" label={t('name')} autoFocus={!initial && !name} />
      <PositionField
        value={position.field.value}
        error={position.fieldState.error?.message}
        onChange={move}
      />
      <ChipChoice
        label={t('category')}
        options={PLACE_CATEGORIES.map((value) => ({
          value,
          label: t(`categories.${value}`),
          icon: CATEGORY_LOOKS[value].icon,
        }))}
        value={category.value}
        onChange={category.onChange}
      />
      <FormText control={control} name="address" label={t('address')} optional />
      <FormText control={control} name="note" label={t('note')} multiline optional />
    </RecordEditor>
  );
}
