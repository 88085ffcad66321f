import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToolScreen } from '@/components/group/GroupScreen';
import { Segmented } from '@/components/ui/Choice';
import { List } from '@/components/ui/List';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';

import { DocumentCard } from './DocumentCard';
import { RequestCard } from './RequestCard';
import { useDocuments, useRequests } from './useDocuments';

export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation('documents');
  const { href } = useGroup();
  const view = useLocalSearchParams().view === 'requests' ? 'requests' : 'files';
  const { documents, load: documentsLoad } = useDocuments();
  const { requests, load: requestsLoad } = useRequests();
  const openCount = requests.filter(({ status }) => status === 'open').length;

  const upload = (): void => router.navigate(href('documents/edit'));
  const ask = (): void => router.navigate(href('documents/edit-request'));
  const add =
    view === 'files'
      ? { label: t('add'), onPress: upload }
      : { label: t('requests.add'), onPress: ask };

  return (
    <ToolScreen tool="documents" add={add}>
      <View style={styles.views}>
        <Segmented
          label={t('views.label')}
          hideLabel
          value={view}
          onChange={(chosen) => router.setParams({ view: chosen })}
          options={[
            { value: 'files', label: t('views.files') },
            {
              value: 'requests',
              label: openCount > 0 ? t('views.openRequests', { openCount }) : t('views.requests'),
            },
          ]}
        />
      </View>
      {view === 'files' ? (
        <List
          key={view}
          load={documentsLoad}
          items={documents}
          renderItem={(document) => <DocumentCard document={document} />}
          empty={{
            icon: 'document-attach-outline',
            title: t('emptyTitle'),
            hint: t('emptyHint'),
            action: { label: t('emptyAction'), onPress: upload },
          }}
        />
      ) : (
        <List
          key={view}
          load={requestsLoad}
          items={requests}
          renderItem={(request) => <RequestCard request={request} />}
          empty={{
            icon: 'file-tray-outline',
            title: t('requests.emptyTitle'),
            hint: t('requests.emptyHint'),
            action: { label: t('requests.emptyAction'), onPress: ask },
          }}
        />
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small },
});
