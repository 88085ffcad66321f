import { Linking, Platform } from 'react-native';

import type { Place } from '@/shared/records/kinds/places';

/** Hands a place to the device's own maps app, which has the streets and directions that ours lacks. */
export async function openInMapsApp({
  name,
  lat,
  lng,
}: Pick<Place, 'name' | 'lat' | 'lng'>): Promise<void> {
  const [north, east] = [lat.toFixed(6), lng.toFixed(6)];
  // Android reads a bracket as the end of the label.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  await Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?ll=${north},${east}&q=${label}`,
      android: `geo:${north},${east}?q=${north},${east}(${label})`,
      default: `https://www.openstreetmap.org/?mlat=${north}&mlon=${east}&zoom=17`,
    }),
  );
}
