import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/LoadState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useRecord } from '@/hooks/useRecords';

import { SpotCard } from './SpotCard';
import { SpotItem } from './SpotItem';
import { useItinerary } from './useItinerary';

const MOST_STOPS_SHOWN = 5;

/** An event's own place and its itinerary, for its detail screen. */
export function EventPlaces({
  eventId,
  placeId,
}: {
  eventId: string;
  placeId: string | null;
}): ReactNode {
  const { t } = useTranslation(['map', 'calendar']);
  const { href } = useGroup();
  const place = useRecord('places', placeId).record;
  const { visits, load } = useItinerary(eventId);
  if (load.status !== 'ready') return <LoadState load={load} />;

  const verb = visits.length > 0 ? 'open' : 'plan';
  const action = {
    label: t(`itinerary.${verb}`),
    spokenLabel: t(`itinerary.${verb}Spoken`),
    onPress: () => router.navigate(href('map/itinerary', { eventId })),
  };
  return (
    <>
      {place && (
        <Section title={t('calendar:place')}>
          <SpotCard spot={place} />
        </Section>
      )}
      <Section title={t('itinerary.title')} action={action}>
        <Card onPress={action.onPress}>
          {visits.length === 0 && <Text color="muted">{t('itinerary.emptyHint')}</Text>}
          {visits.slice(0, MOST_STOPS_SHOWN).map((visit, index) => (
            <SpotItem
              key={visit.id}
              spot={visit.place}
              number={index + 1}
              pending={visit.pending}
            />
          ))}
          {visits.length > MOST_STOPS_SHOWN && (
            <Text variant="meta" color="muted">
              {t('itinerary.more', { count: visits.length - MOST_STOPS_SHOWN })}
            </Text>
          )}
        </Card>
      </Section>
    </>
  );
}
