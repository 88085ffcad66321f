import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { MemberAvatar } from '@/components/group/MemberAvatar';
import { MemberBalance } from '@/components/members/MemberBalance';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Item } from '@/components/ui/Item';
import { LoadState } from '@/components/ui/LoadState';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import { useGroupRequests } from '@/hooks/useGroupRequests';
import { useLedger } from '@/hooks/useLedger';
import { showToast } from '@/lib/toast';
import { isSameName } from '@/shared/names';

import { LinkItem } from './LinkItem';
import { OwnerOnly } from './OwnerOnly';

function OpenBalances(): ReactNode {
  const { t } = useTranslation('groups');
  const { nameOrYou } = useGroup();
  const { balances, load } = useLedger();
  if (load.status !== 'ready') return <LoadState load={load} />;
  const open = balances.filter(({ balanceMinor }) => balanceMinor !== 0);
  if (open.length === 0)
    return (
      <Notice tone="secondary" icon="checkmark-circle-outline" message={t('delete.settled')} />
    );
  return (
    <Section title={t('delete.openBalances')}>
      <Card>
        {open.map(({ memberId, balanceMinor }) => (
          <Item
            key={memberId}
            title={nameOrYou(memberId)}
            leading={<MemberAvatar memberId={memberId} />}
          >
            <MemberBalance memberId={memberId} balanceMinor={balanceMinor} />
          </Item>
        ))}
      </Card>
    </Section>
  );
}

function NameCheck(): ReactNode {
  const { t } = useTranslation('groups');
  const { name } = useGroup().group;
  const requests = useGroupRequests();
  const [typed, setTyped] = useState('');
  const [mismatch, setMismatch] = useState(false);

  const remove = useAction(async () => {
    if (!isSameName(typed, name)) return setMismatch(true);
    await requests.delete(() => router.dismissTo('/'));
    showToast(t('delete.done', { name }));
  });

  return (
    <Column>
      <Text selectable>{t('delete.typeName', { name })}</Text>
      <TextField
        label={t('form.name')}
        value={typed}
        error={mismatch ? t('delete.mismatch') : undefined}
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(text) => {
          setTyped(text);
          setMismatch(false);
        }}
      />
      <Button
        label={t('delete.confirm')}
        tone="error"
        busy={remove.isRunning}
        onPress={remove.run}
      />
    </Column>
  );
}

export function DeleteGroupScreen(): ReactNode {
  const { t } = useTranslation('groups');
  const { href } = useGroup();
  return (
    <OwnerOnly screen="delete">
      <GroupScreen title={t('delete.title')}>
        <ScreenBody>
          <Text color="muted">{t('delete.warning')}</Text>
          <OpenBalances />
          <Card>
            <LinkItem
              icon="download-outline"
              title={t('delete.export')}
              subtitle={t('delete.exportHint')}
              href={href('export')}
            />
          </Card>
          <NameCheck />
        </ScreenBody>
      </GroupScreen>
    </OwnerOnly>
  );
}
