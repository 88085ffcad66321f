import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { LoadState } from '@/components/ui/LoadState';
import { Section } from '@/components/ui/Section';
import { TOOL_REGISTRY } from '@/constants/tools';
import { useGroup } from '@/context/GroupContext';
import type { Load } from '@/hooks/useLoad';
import type { Tool } from '@/shared/groups';

interface Props {
  tool: Tool;
  title: string;
  /** What a screen reader says for "See all". */
  seeAllLabel: string;
  load: Load;
  isEmpty: boolean;
  /** The words on the card that leads to the tool's editor while there is nothing to show. */
  empty: { title: string; subtitle: string };
  children: ReactNode;
}

/** A glimpse of one tool, on Group Home. */
export function ToolSection({
  tool,
  title,
  seeAllLabel,
  load,
  isEmpty,
  empty,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { href } = useGroup();
  const { icon, addPath } = TOOL_REGISTRY[tool];
  const seeAll = {
    label: t('actions.seeAll'),
    spokenLabel: seeAllLabel,
    onPress: () => router.navigate(href(tool)),
  };
  const content = isEmpty ? (
    <Card onPress={() => router.navigate(href(addPath))}>
      <Item {...empty} leading={<IconDisc name={icon} />} />
    </Card>
  ) : (
    children
  );
  return (
    <Section title={title} action={seeAll}>
      {load.status === 'ready' ? content : <LoadState load={load} />}
    </Section>
  );
}
