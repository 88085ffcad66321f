import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { WebView } from 'react-native-webview';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/LoadState';
import { Column, Row } from '@/components/ui/Stack';
import { useAction } from '@/hooks/useAction';
import { openInAndroidViewer, shareFile } from '@/lib/device/share-file';
import { extensionOf, typeName } from '@/shared/files';
import type { GroupDocument } from '@/shared/records/kinds/documents';

import { useDocumentFile } from './useDocumentFile';

interface ViewerProps {
  uri: string;
  title: string;
  onError(): void;
}

function Picture({ uri, title, onError }: ViewerProps): ReactNode {
  return (
    // Pinching zooms on iOS. Android has the Open button, and a browser zooms the page.
    <ScrollView
      maximumZoomScale={5}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.fill}
    >
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={title}
        contentFit="contain"
        // A cached copy would outlive signing out.
        cachePolicy="none"
        allowDownscaling={Platform.OS !== 'ios'}
        onError={onError}
        style={styles.fill}
      />
    </ScrollView>
  );
}

function PdfInBrowser({ uri, title }: ViewerProps): ReactNode {
  return <iframe src={`${uri}#toolbar=0&view=FitH`} title={title} style={{ flex: 1, border: 0 }} />;
}

function PdfInWebView({ uri, title, onError }: ViewerProps): ReactNode {
  return (
    <WebView
      source={{ uri }}
      accessibilityLabel={title}
      originWhitelist={['file://*']}
      javaScriptEnabled={false}
      onError={onError}
    />
  );
}

/** Android's WebView draws no PDF, and neither do most browsers on phones. */
function canDraw(mime: string): boolean {
  if (mime !== 'application/pdf') return typeName(mime) !== undefined;
  return Platform.OS === 'web' ? navigator.pdfViewerEnabled : Platform.OS === 'ios';
}

const Pdf = Platform.OS === 'web' ? PdfInBrowser : PdfInWebView;
const SHARE_OF_SCREEN = 0.55;

function FileView({ document, uri }: { document: GroupDocument; uri: string }): ReactNode {
  const { t } = useTranslation('documents');
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  // Whether HEIC can be drawn here shows only by trying.
  const [hasFailed, setFailed] = useState(false);
  const { title, mime } = document;
  const file = { uri, mime, name: `${title}.${extensionOf(mime)}` };
  const share = useAction(() => shareFile(file));
  const open = useAction(() => openInAndroidViewer(file));
  const inBrowser = Platform.OS === 'web';
  const Viewer = mime === 'application/pdf' ? Pdf : Picture;

  return (
    <Column>
      {canDraw(mime) && !hasFailed ? (
        <Card style={[styles.frame, { height }]}>
          <Viewer uri={uri} title={t('preview.of', { title })} onError={() => setFailed(true)} />
        </Card>
      ) : (
        <Card style={styles.frame}>
          <EmptyState
            icon="document-outline"
            title={t('preview.noneTitle')}
            hint={t(inBrowser ? 'preview.noneInBrowser' : 'preview.noneOnPhone')}
          />
        </Card>
      )}
      <Row>
        {Platform.OS === 'android' && (
          <Button
            label={t('preview.open')}
            icon="open-outline"
            onPress={open.run}
            style={styles.fill}
          />
        )}
        <Button
          label={t(inBrowser ? 'preview.download' : 'preview.share')}
          icon={inBrowser ? 'download-outline' : 'share-outline'}
          look="tinted"
          onPress={share.run}
          style={styles.fill}
        />
      </Row>
    </Column>
  );
}

export function DocumentPreview({ document }: { document: GroupDocument }): ReactNode {
  const { uri, load, retry } = useDocumentFile(document);
  if (uri) return <FileView key={uri} document={document} uri={uri} />;
  return (
    <Card style={styles.frame}>
      <LoadState load={load} onRetry={retry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { padding: 0, overflow: 'hidden' },
});
