import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Sheet } from '@/components/ui/Sheet';
import { TOOL_REGISTRY } from '@/constants/tools';
import { useGroup } from '@/context/GroupContext';

export function QuickAddSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('groups');
  const { group, href } = useGroup();
  return (
    <Sheet visible={visible} title={t('home.addTo', { name: group.name })} onClose={onClose}>
      {group.tools.map((tool) => (
        <Item
          key={tool}
          title={t(`quickAdd.${tool}`)}
          leading={<IconDisc name={TOOL_REGISTRY[tool].icon} tone="primary" />}
          onPress={() => {
            onClose();
            router.navigate(href(TOOL_REGISTRY[tool].addPath));
          }}
        />
      ))}
    </Sheet>
  );
}
