import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { useGroup } from '@/context/GroupContext';
import type { Tool } from '@/shared/groups';

import { GroupSwitcher } from './GroupSwitcher';

type Props = Omit<ScreenProps, 'back' | 'place'>;

/** A screen inside a group. `parent` is the path that Back leads to after a deep link. */
export function GroupScreen({ parent, ...props }: Props & { parent?: string }): ReactNode {
  return <Screen {...props} back={useGroup().href(parent)} place={<GroupSwitcher />} />;
}

/** A tool's own tab. Its header leads back to Group Home. */
export function ToolScreen({ tool, ...props }: Omit<Props, 'title'> & { tool: Tool }): ReactNode {
  const { t } = useTranslation();
  const { href } = useGroup();
  const back = { label: t('group.home'), onPress: () => router.navigate(href()) };
  return <Screen {...props} title={t(`tools.${tool}`)} back={back} place={<GroupSwitcher />} />;
}
