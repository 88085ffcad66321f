import { skipToken, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { KIND_REGISTRY, TOOL_REGISTRY } from '@/constants/tools';
import { useAccount } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { confirm } from '@/lib/confirm';
import { copyText } from '@/lib/device/share-text';
import { describeError } from '@/lib/format/problems';
import { groupHref } from '@/lib/navigation';
import type { HeldRecords } from '@/lib/sync/kind-copy';
import { isWorthRetrying, type NotSaved } from '@/lib/sync/not-saved';
import type { MyGroup } from '@/shared/groups';

import { detailsIn, nameIn } from './entered-text';

interface Props {
  entry: NotSaved;
  /** Undefined once the user is no longer in it. */
  group: MyGroup | undefined;
}

/** A tick or a delete carries no name, so it comes from the record that the change was meant for. */
function useRecordName({ entry, group }: Props): string | undefined {
  const { cache } = useAccount().replica;
  const { data } = useQuery<HeldRecords>(
    group ? cache.copyOf(group).kinds[entry.kind].query : { queryKey: [], queryFn: skipToken },
  );
  const fields: NotSaved['fields'] = { ...data?.records.get(entry.id), ...entry.fields };
  return nameIn(fields);
}

export function NotSavedCard({ entry, group }: Props): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { replica } = useAccount();
  const [isReading, setReading] = useState(false);
  const { id, kind, fields, refusal, writes } = entry;
  const { tool, editorPath } = KIND_REGISTRY[kind];

  const what = t(`kinds.${kind}`);
  const name = useRecordName({ entry, group }) ?? what;
  const details = detailsIn(fields);
  const enteredText = [nameIn(fields), details].filter(Boolean).join('\n');
  const action = writes.at(-1)?.action;
  const isEdit = action === 'put' || action === 'patch';
  const editorHref =
    group && editorPath && isEdit && groupHref(group.id, editorPath, { id, reopen: '1' });
  const isToolOn = group?.tools.includes(tool);

  const retry = useAction(() => replica.retry(writes));
  const overrule = useAction(() => replica.overrule(writes));
  const drop = useAction(async () => {
    const question = { title: t('dropTitle'), message: t('dropHint'), confirmLabel: t('drop') };
    if (await confirm({ ...question, destructive: true })) await replica.outbox.remove(writes);
  });

  const button = (
    choice: 'reopen' | 'read' | 'retry' | 'overrule' | 'drop',
    onPress: () => void,
  ): ReactNode => (
    <Button
      label={t(choice)}
      spokenLabel={t('common:labelAndValue', { label: t(choice), value: name })}
      look="tinted"
      tone={choice === 'drop' ? 'muted' : 'secondary'}
      compact
      onPress={onPress}
      style={styles.button}
    />
  );

  return (
    <Card>
      <Item
        leading={<IconDisc name={TOOL_REGISTRY[tool].icon} tone="muted" />}
        title={isEdit ? name : t(action === 'delete' ? 'deleting' : 'restoring', { name })}
        subtitle={t('whatAndWhere', { what, group: group?.name ?? t('goneGroup') })}
      />
      {details ? (
        <Text variant="meta" numberOfLines={4}>
          {details}
        </Text>
      ) : null}
      <Notice tone="error" icon="alert-circle-outline" message={describeError(refusal)} />
      {editorHref && !isToolOn ? (
        <Text variant="meta" color="muted">
          {t('toolOff', { tool: t(`common:tools.${tool}`) })}
        </Text>
      ) : null}
      <Row wrap gap="small">
        {editorHref && isToolOn
          ? button('reopen', () => router.navigate(editorHref))
          : enteredText !== '' && button('read', () => setReading(true))}
        {group && isWorthRetrying(entry) && button('retry', retry.run)}
        {group && refusal.code === 'newer_version' && button('overrule', overrule.run)}
        {button('drop', drop.run)}
      </Row>
      <Sheet visible={isReading} title={what} onClose={() => setReading(false)}>
        <Button label={t('copy')} icon="copy-outline" onPress={() => void copyText(enteredText)} />
        <Text selectable>{enteredText}</Text>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
