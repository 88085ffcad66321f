import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkItem } from '@/components/groups/LinkItem';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useGroup } from '@/context/GroupContext';

const LINKS = [
  { path: 'members', icon: 'people-outline', ownerOnly: false },
  { path: 'invite', icon: 'person-add-outline', ownerOnly: true },
  { path: 'edit', icon: 'options-outline', ownerOnly: true },
  { path: 'export', icon: 'download-outline', ownerOnly: false },
] as const;

export function GroupLinks(): ReactNode {
  const { t } = useTranslation('groups');
  const { isOwner, href } = useGroup();
  return (
    <Section title={t('home.manage')}>
      <Card>
        {LINKS.filter(({ ownerOnly }) => isOwner || !ownerOnly).map(({ path, icon }) => (
          <LinkItem
            key={path}
            icon={icon}
            tone="muted"
            title={t(`home.links.${path}`)}
            href={href(path)}
          />
        ))}
      </Card>
    </Section>
  );
}
