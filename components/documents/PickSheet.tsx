import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/layout';
import { matcherFor } from '@/shared/search';

interface Props<Entry> {
  title: string;
  searchLabel: string;
  entries: readonly Entry[];
  describe(entry: Entry): string;
  iconOf(entry: Entry): IconName;
  chosenId: string | null | undefined;
  onPick(id: string): void;
  onClose(): void;
  /** Stands above the search. */
  children?: ReactNode;
}

/** Picks one record by its title. */
export function PickSheet<Entry extends { id: string; title: string }>({
  title,
  searchLabel,
  entries,
  describe,
  iconOf,
  chosenId,
  onPick,
  onClose,
  children,
}: Props<Entry>): ReactNode {
  const { t } = useTranslation('documents');
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  return (
    <Sheet visible tall title={title} onClose={onClose}>
      {children}
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <List
        bare
        items={entries.filter((entry) => matches(entry.title))}
        empty={{ icon: 'search', title: t('noMatchTitle'), hint: t('noMatchHint') }}
        renderItem={(entry) => (
          <View style={styles.entry}>
            <Item
              leading={<IconDisc name={iconOf(entry)} />}
              title={entry.title}
              subtitle={describe(entry)}
              trailing={entry.id === chosenId && <Icon name="checkmark" color="secondary" />}
              onPress={() => {
                onClose();
                onPick(entry.id);
              }}
            />
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: SPACE.small },
});
