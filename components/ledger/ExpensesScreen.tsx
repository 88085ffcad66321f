import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseNotices } from '@/components/expense-editor/ExpenseNotices';
import { ToolScreen } from '@/components/group/GroupScreen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { useGroup } from '@/context/GroupContext';
import { useLedger } from '@/hooks/useLedger';

import { BalancesCard } from './BalancesCard';
import { LedgerList } from './LedgerList';
import { LedgerMenu } from './LedgerMenu';

export function ExpensesScreen(): ReactNode {
  const { t } = useTranslation('ledger');
  const { href } = useGroup();
  const { timeline, load } = useLedger();
  const records = timeline();
  const opens = (path: string) => (): void => router.navigate(href(path));
  return (
    <ToolScreen
      tool="expenses"
      add={{ label: t('add'), onPress: opens('expenses/edit') }}
      actions={
        <>
          {records.length > 0 && (
            <IconButton
              icon="search"
              label={t('search.label')}
              onPress={opens('expenses/search')}
            />
          )}
          <LedgerMenu />
        </>
      }
    >
      <LedgerList
        load={load}
        entries={records}
        header={
          <Column>
            <ExpenseNotices />
            {records.length > 0 && <BalancesCard />}
          </Column>
        }
        empty={{
          icon: 'wallet-outline',
          title: t('empty.title'),
          hint: t('empty.hint'),
          action: { label: t('empty.action'), onPress: opens('expenses/edit') },
          children: (
            <Button label={t('empty.import')} look="plain" onPress={opens('expenses/import')} />
          ),
        }}
      />
    </ToolScreen>
  );
}
