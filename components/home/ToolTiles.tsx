import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TOOL_REGISTRY } from '@/constants/tools';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';

/** The tools that have no standing section of their own, and the records that each one counts. */
const TILES = [
  { tool: 'shopping', kind: 'shopping' },
  { tool: 'notes', kind: 'notes' },
  { tool: 'polls', kind: 'polls' },
  { tool: 'documents', kind: 'documents' },
  { tool: 'map', kind: 'places' },
] as const;

function ToolTile({ tool, kind, wide }: (typeof TILES)[number] & { wide: boolean }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { href } = useGroup();
  const { records, load } = useRecords(kind);
  const count = records.filter((record) => !('checked' in record && record.checked)).length;
  return (
    <Card onPress={() => router.navigate(href(tool))} style={[styles.tile, wide && styles.wide]}>
      <IconDisc name={TOOL_REGISTRY[tool].icon} size={40} />
      <Column gap="hair" fill={wide}>
        <Text variant="strong">{t(`common:tools.${tool}`)}</Text>
        <Text variant="meta" color="muted">
          {load.status === 'ready' && count > 0
            ? t(`counts.${tool}`, { count })
            : t(`toolHints.${tool}`)}
        </Text>
      </Column>
    </Card>
  );
}

export function ToolTiles(): ReactNode {
  const { t } = useTranslation('groups');
  const { tools } = useGroup().group;
  const tiles = TILES.filter(({ tool }) => tools.includes(tool));
  if (tiles.length === 0) return null;
  return (
    <Section title={t('home.glance')}>
      <Row wrap style={styles.tiles}>
        {tiles.map((tile, index) => (
          <ToolTile
            key={tile.tool}
            {...tile}
            wide={index % 2 === 0 && index === tiles.length - 1}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%' },
  wide: { flexDirection: 'row', alignItems: 'center' },
});
