import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Item } from '@/components/ui/Item';
import { Sheet } from '@/components/ui/Sheet';
import { useGroup } from '@/context/GroupContext';

const ENTRIES = [
  { name: 'spending', icon: 'pie-chart-outline', path: 'expenses/spending' },
  { name: 'activity', icon: 'time-outline', path: 'expenses/activity' },
  { name: 'repeating', icon: 'repeat-outline', path: 'expenses/repeating' },
  { name: 'defaultSplit', icon: 'options-outline', path: 'expenses/edit-default-split' },
  { name: 'export', icon: 'share-outline', path: 'export' },
] as const;

export function LedgerMenu(): ReactNode {
  const { t } = useTranslation('ledger');
  const { href } = useGroup();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('menu.title')} onClose={() => setOpen(false)}>
        {ENTRIES.map(({ name, icon, path }) => (
          <Item
            key={name}
            leading={<IconDisc name={icon} size={40} />}
            title={t(`menu.${name}`)}
            onPress={() => {
              setOpen(false);
              router.navigate(href(path));
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
