import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

import type { Spot } from './spot';
import { SpotResults } from './SpotResults';

interface Props {
  /** The colour behind the results. */
  ground: ColorName;
  onPick(spot: Spot): void;
  children: ReactNode;
}

// `inert` keeps a browser's Tab key out of what is covered.
const COVERED = { 'aria-hidden': true, inert: true };

/** A search field whose results cover its children, so that a map among them need not load again. */
export function SearchOverMap({ ground, onPick, children }: Props): ReactNode {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  function pick(spot: Spot): void {
    Keyboard.dismiss();
    setQuery('');
    onPick(spot);
  }

  return (
    <Column fill>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <Column fill>
        <Column fill gap="tight" {...(isSearching && COVERED)}>
          {children}
        </Column>
        {isSearching && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[ground] }]}>
            <SpotResults query={query} onPick={pick} />
          </View>
        )}
      </Column>
    </Column>
  );
}
