import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { useGroup } from '@/context/GroupContext';

import { RequestCard } from './RequestCard';
import { useRequests } from './useDocuments';

const MOST_CARDS = 3;

/** For Group Home: the requests that wait for my answer, if there are any. */
export function AskedOfMeSection(): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { href, myId } = useGroup();
  const { requests, load } = useRequests();
  const waiting = requests.filter(({ awaitedIds }) => awaitedIds.includes(myId));
  if (load.status !== 'ready' || waiting.length === 0) return null;
  return (
    <Section
      title={t('requests.askedOfMe')}
      action={{
        label: t('common:actions.seeAll'),
        spokenLabel: t('requests.seeAll'),
        onPress: () => router.navigate(href('documents', { view: 'requests' })),
      }}
    >
      {waiting.slice(0, MOST_CARDS).map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </Section>
  );
}
