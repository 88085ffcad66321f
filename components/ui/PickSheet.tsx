import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/layout';
import { matcherFor } from '@/shared/search';

import { Icon, IconDisc } from './Icon';
import { Item } from './Item';
import { List } from './List';
import { SearchSheet, type SearchSheetProps } from './SearchSheet';

interface Titled {
  id: string;
  title: string;
}

interface Props<Entry> extends SearchSheetProps {
  search(query: string): readonly Entry[];
  describe?(entry: Entry): string;
  iconOf?(entry: Entry): IconName;
  chosenId: string | null | undefined;
  onPick(id: string): void;
}

export function searchByTitle<Entry extends Titled>(
  entries: readonly Entry[],
): (query: string) => Entry[] {
  return (query) => {
    const matches = matcherFor(query);
    return entries.filter(({ title }) => matches(title));
  };
}

/** A `SearchSheet` that picks one entry of a plain list. */
export function PickSheet<Entry extends Titled>({
  search,
  describe,
  iconOf,
  chosenId,
  onPick,
  ...sheet
}: Props<Entry>): ReactNode {
  const { t } = useTranslation('controls');

  function renderEntry(entry: Entry): ReactElement {
    return (
      <View style={styles.entry}>
        <Item
          leading={iconOf && <IconDisc name={iconOf(entry)} />}
          title={entry.title}
          subtitle={describe?.(entry)}
          trailing={entry.id === chosenId && <Icon name="checkmark" color="secondary" />}
          onPress={() => {
            sheet.onClose();
            onPick(entry.id);
          }}
        />
      </View>
    );
  }

  return (
    <SearchSheet
      {...sheet}
      renderResults={(query) => (
        <List
          bare
          items={search(query)}
          empty={{ icon: 'search', title: t('pick.noMatchTitle'), hint: t('pick.noMatchHint') }}
          renderItem={renderEntry}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: SPACE.small },
});
