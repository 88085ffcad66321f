import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Position } from '@/shared/records/kinds/places';

import { i18n } from '../i18n';
import { showToast } from '../toast';

async function readPosition(): Promise<Position> {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks nothing and reports nothing, since the map is whole without it. */
export function positionIfPermitted(): Promise<Position | null> {
  return getForegroundPermissionsAsync()
    .then(({ granted }) => (granted ? readPosition() : null))
    .catch(() => null);
}

/** Asks for permission if it must. With no position to give, it tells the user why. */
export async function askForPosition(): Promise<Position | null> {
  try {
    if ((await requestForegroundPermissionsAsync()).granted) return await readPosition();
    showToast(i18n.t('locationDenied', { ns: 'map' }), { isError: true });
  } catch {
    showToast(i18n.t('locationUnknown', { ns: 'map' }), { isError: true });
  }
  return null;
}
