import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon, IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  href: string;
}

export function LinkItem({ icon, tone, href, ...words }: Props): ReactNode {
  return (
    <Item
      {...words}
      leading={<IconDisc name={icon} tone={tone} size={40} />}
      trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      onPress={() => router.navigate(href)}
    />
  );
}
