import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { ScreenBody } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { useGroup } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { shareTextFile } from '@/lib/device/share-text-file';
import { today } from '@/lib/format/dates';
import { sharedView } from '@/lib/sync/shared-view';
import type { Kind, RecordOf } from '@/shared/records/kinds';
import { exportFile, type ExportFormat } from '@/shared/transfer/export-file';

interface Props {
  format: ExportFormat;
  icon: IconName;
  look: 'filled' | 'tinted';
}

function ExportCard({ format, icon, look }: Props): ReactNode {
  const { t } = useTranslation('transfer');
  const { outbox } = useAccount().replica;
  const { group, copy, members, myId } = useGroup();

  /** What the screens show. It fails rather than export a copy that is known to lack something. */
  async function read<K extends Kind>(kind: K): Promise<RecordOf<K>[]> {
    await copy.reach(kind, group.heads[kind] ?? 0);
    const { records } = await copy.kinds[kind].held();
    const pending = outbox.pending.filter(
      (write) => write.groupId === group.id && write.kind === kind,
    );
    return sharedView<K>(records, pending, { groupId: group.id, actorId: myId, members }).records;
  }

  const { run, isRunning } = useAction(async () =>
    shareTextFile(await exportFile(format, { group, members, day: today(), read })),
  );
  return (
    <Card>
      <Item title={t(`export.${format}.title`)} leading={<IconDisc name={icon} />} />
      <Text color="muted">{t(`export.${format}.hint`)}</Text>
      <Button
        label={t(`export.${format}.action`)}
        icon="share-outline"
        look={look}
        busy={isRunning}
        onPress={run}
      />
    </Card>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('transfer');
  return (
    <GroupScreen title={t('export.title')}>
      <ScreenBody>
        <Column>
          <ExportCard format="csv" icon="grid-outline" look="filled" />
          <ExportCard format="json" icon="archive-outline" look="tinted" />
        </Column>
        <Text variant="meta" color="muted" centered>
          {t('export.footnote')}
        </Text>
      </ScreenBody>
    </GroupScreen>
  );
}
