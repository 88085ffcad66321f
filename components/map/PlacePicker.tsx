import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSheet } from '@/components/ui/SearchSheet';
import { useGroup } from '@/context/GroupContext';
import { useServices } from '@/context/ServicesContext';
import { useNextAdded } from '@/hooks/useNextAdded';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { placeSchema } from '@/shared/records/kinds/places';

import type { Spot } from './spot';
import { SpotResults } from './SpotResults';

interface Props {
  visible: boolean;
  title: string;
  onPick(placeId: string): void;
  onClose(): void;
}

/** Picks a saved place. A town, pasted coordinates or a new place is saved on the way. */
export function PlacePicker({ visible, title, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation('map');
  const { href } = useGroup();
  const { newId } = useServices();
  const writer = useRecordWriter('places');
  const expectPlace = useNextAdded('places', ({ id }) => onPick(id));

  function openEditor(name: string): void {
    expectPlace();
    router.navigate(href('map/edit', { name }));
  }

  async function pick(spot: Spot): Promise<void> {
    onClose();
    if (!spot.unsaved) return onPick(spot.id);
    const id = newId();
    if (await writer.put(id, placeSchema.parse(spot))) onPick(id);
  }

  return (
    visible && (
      <SearchSheet
        title={title}
        searchLabel={t('search')}
        create={{ label: t('newTitle'), icon: 'add', onPress: openEditor }}
        onClose={onClose}
        renderResults={(query) => <SpotResults query={query} onPick={(spot) => void pick(spot)} />}
      />
    )
  );
}
