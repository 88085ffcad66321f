import {
  type ComponentType,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { LoadState } from '@/components/ui/LoadState';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { lazyHook } from '@/hooks/useLazy';
import { tapFeedback } from '@/lib/device/haptics';
import { loadMapPage } from '@/lib/map/bundled';
import type { Command, Focus, Point, Report } from '@/lib/map/messages';
import { Watched } from '@/lib/watched';
import type { Position } from '@/shared/records/kinds/places';

import { type FrameHandle, MapFrame } from './MapFrame';
import { type SceneProps, useScene } from './useScene';

interface Props extends SceneProps {
  /** Each new object moves the map, wherever the user has left it. */
  focus?: Focus;
  onSelect?(id: string): void;
  onHold?(position: Position): void;
  onLocate?(): void;
}

interface MapParts {
  html: string;
  RouteLine: ComponentType<{ route: Watched<Point[]> }>;
}

const EVERY_PIN: Focus = { on: 'pins' };

const useMapParts = lazyHook(async (): Promise<MapParts> => {
  const [html, { RouteLine }] = await Promise.all([loadMapPage(), import('./RouteLine')]);
  return { html, RouteLine };
});

function LoadedMap({
  html,
  RouteLine,
  focus = EVERY_PIN,
  onSelect,
  onHold,
  onLocate,
  ...shown
}: Props & MapParts): ReactNode {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const scene = useScene(shown);
  const frame = useRef<FrameHandle>(null);
  const [route] = useState(() => new Watched<Point[]>([]));
  // A page that starts again has to be told everything again.
  const [starts, setStarts] = useState(0);
  const send = useCallback(
    (command: Command) => {
      if (starts > 0) frame.current?.postMessage(JSON.stringify(command));
    },
    [starts],
  );
  useEffect(() => send({ type: 'focus', focus }), [send, focus]);
  useEffect(() => send({ type: 'scene', scene }), [send, scene]);

  function receive(text: string): void {
    const report = JSON.parse(text) as Report;
    if (report.type === 'ready') setStarts((count) => count + 1);
    else if (report.type === 'route') route.set(report.points);
    else if (report.type === 'pin') onSelect?.(report.id);
    else if (onHold) {
      tapFeedback();
      onHold(report.position);
    }
  }

  return (
    <>
      <MapFrame ref={frame} title={t('frame')} html={html} onMessage={receive} />
      {starts === 0 && (
        <View style={StyleSheet.absoluteFill}>
          <LoadState load={{ status: 'loading' }} />
        </View>
      )}
      {shown.isRoute && <RouteLine route={route} />}
      <Text
        variant="caption"
        color="muted"
        allowFontScaling={false}
        style={[styles.credit, { backgroundColor: colors.card }]}
      >
        {t('credit')}
      </Text>
      <Card style={[styles.controls, styles.top]}>
        <IconButton icon="add" label={t('zoomIn')} onPress={() => send({ type: 'zoom', by: 1 })} />
        <IconButton
          icon="remove"
          label={t('zoomOut')}
          onPress={() => send({ type: 'zoom', by: -1 })}
        />
      </Card>
      <Card style={[styles.controls, styles.bottom]}>
        <IconButton
          icon="scan-outline"
          label={t('showAll')}
          disabled={shown.spots.length === 0}
          onPress={() => send({ type: 'focus', focus: EVERY_PIN })}
        />
        {onLocate && <IconButton icon="locate" label={t('locate')} onPress={onLocate} />}
      </Card>
    </>
  );
}

/** The bundled map. Its code and data load when the first one shows. */
export function MapView({ style, ...props }: Props & { style: StyleProp<ViewStyle> }): ReactNode {
  const { part, load, retry } = useMapParts();
  return (
    <Card style={[styles.map, style]}>
      {part ? (
        <LoadedMap {...props} {...part} />
      ) : (
        <ScrollView>
          <LoadState load={load} onRetry={retry} />
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 160, padding: 0, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    end: SPACE.small,
    padding: 0,
    gap: 0,
    borderRadius: RADIUS.control,
  },
  top: { top: SPACE.small },
  bottom: { bottom: SPACE.small },
  credit: {
    position: 'absolute',
    start: 0,
    bottom: 0,
    paddingStart: SPACE.between,
    paddingEnd: SPACE.small,
    borderTopEndRadius: SPACE.small,
    fontSize: 10,
  },
});
