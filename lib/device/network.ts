import { addEventListener as watchConnection } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkListener {
  /** A cue that trying again is worthwhile. Only real requests tell whether the server is there. */
  onChance(): void;
  onLost(): void;
}

/** Starts watching, and returns how to stop. */
export type Network = (listener: NetworkListener) => () => void;

export const deviceNetwork: Network = ({ onChance, onLost }) => {
  let wasConnected = true;
  const stopWatching = watchConnection(({ isConnected }) => {
    if (isConnected === false) onLost();
    else if (!wasConnected) onChance();
    wasConnected = isConnected !== false;
  });
  // iOS misses network changes while the app is in the background.
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && onChance(),
  );
  return () => {
    stopWatching();
    foreground.remove();
  };
};
