import { router } from 'expo-router';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NextEventSection } from '@/components/calendar/NextEventSection';
import { AskedOfMeSection } from '@/components/documents/AskedOfMeSection';
import { GroupSwitcher } from '@/components/group/GroupSwitcher';
import { BalanceSection } from '@/components/ledger/BalanceSection';
import { OpenTasksSection } from '@/components/tasks/OpenTasksSection';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { useGroup } from '@/context/GroupContext';
import type { Tool } from '@/shared/groups';

import { GroupLinks } from './GroupLinks';
import { PeopleBanner } from './PeopleBanner';
import { QuickAddSheet } from './QuickAddSheet';
import { ToolTiles } from './ToolTiles';

const SECTIONS: [Tool, ComponentType][] = [
  ['expenses', BalanceSection],
  ['documents', AskedOfMeSection],
  ['calendar', NextEventSection],
  ['tasks', OpenTasksSection],
];

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('groups');
  const { group, isOwner, href } = useGroup();
  const [adding, setAdding] = useState(false);
  const hasTools = group.tools.length > 0;
  const openSettings = (): void => router.navigate(href('edit'));
  return (
    <Screen
      title={group.name}
      back={{ label: t('home.back'), onPress: () => router.dismissTo('/') }}
      place={<GroupSwitcher hideName />}
      actions={
        isOwner && (
          <IconButton icon="settings-outline" label={t('settings.title')} onPress={openSettings} />
        )
      }
      add={hasTools ? { label: t('home.quickAdd'), onPress: () => setAdding(true) } : undefined}
    >
      <ScreenBody>
        <PeopleBanner />
        {!hasTools && (
          <Notice
            message={t('home.noTools')}
            action={isOwner ? { label: t('home.chooseTools'), onPress: openSettings } : undefined}
          />
        )}
        {SECTIONS.map(
          ([tool, ToolSection]) => group.tools.includes(tool) && <ToolSection key={tool} />,
        )}
        <ToolTiles />
        <GroupLinks />
      </ScreenBody>
      <QuickAddSheet visible={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}
