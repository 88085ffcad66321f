import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/layout';

import type { Spot } from './spot';
import { SpotItem } from './SpotItem';
import { useSpotSearch } from './useSpotSearch';

export function SpotResults({
  query,
  onPick,
}: {
  query: string;
  onPick(spot: Spot): void;
}): ReactNode {
  const { t } = useTranslation('map');
  const { spots, load, townsMissing } = useSpotSearch(query);
  return (
    <List
      bare
      load={load}
      items={spots}
      renderItem={(spot) => (
        <View style={styles.result}>
          <SpotItem spot={spot} onPress={() => onPick(spot)} />
        </View>
      )}
      header={townsMissing ? <Notice message={t('townsMissing')} /> : null}
      empty={
        query.trim()
          ? { icon: 'search', title: t('noResultsTitle'), hint: t('noResultsHint') }
          : { icon: 'location-outline', title: t('emptyTitle'), hint: t('pickerEmptyHint') }
      }
    />
  );
}

const styles = StyleSheet.create({
  result: { paddingBottom: SPACE.small },
});
