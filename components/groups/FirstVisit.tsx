import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenBody } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { GROUP_ICONS } from '@/constants/icons';

import { NEW_GROUP_HREF } from './hrefs';
import { JoinButton } from './JoinButton';
import { LinkItem } from './LinkItem';

const SUGGESTED_TYPES = ['home', 'couple', 'trip'] as const;

export function FirstVisit(): ReactNode {
  const { t } = useTranslation('groups');
  return (
    <ScreenBody>
      <Column gap="hair">
        <EmptyState
          icon="people-outline"
          title={t('list.emptyTitle')}
          hint={t('list.emptyHint')}
          action={{ label: t('list.emptyAction'), onPress: () => router.navigate(NEW_GROUP_HREF) }}
        >
          <JoinButton />
        </EmptyState>
        <Card>
          {SUGGESTED_TYPES.map((type) => (
            <LinkItem
              key={type}
              icon={GROUP_ICONS[type]}
              title={t(`ideas.${type}.title`)}
              subtitle={t(`ideas.${type}.hint`)}
              href={`${NEW_GROUP_HREF}?type=${type}`}
            />
          ))}
        </Card>
      </Column>
    </ScreenBody>
  );
}
