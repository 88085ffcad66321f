import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSheet } from '@/components/ui/SearchSheet';
import { useGroup } from '@/context/GroupContext';
import { useServices } from '@/context/ServicesContext';
import { useRecords } from '@/hooks/useRecords';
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
  const { href, myId } = useGroup();
  const { newId } = useServices();
  const { records, byId } = useRecords('places');
  const writer = useRecordWriter('places');

  // Set while the place editor is open, so that what I save there comes back as the pick.
  const knownBeforeEditor = useRef<typeof byId>(null);
  useEffect(() => {
    const known = knownBeforeEditor.current;
    const added =
      known && records.find(({ id, createdBy }) => createdBy === myId && !known.has(id));
    if (added || visible) knownBeforeEditor.current = null;
    if (added) onPick(added.id);
  }, [records, myId, visible, onPick]);

  function openEditor(name: string): void {
    knownBeforeEditor.current = byId;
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
