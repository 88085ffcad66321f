import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { startApp } from '@/components/shell/start-app';
import { realServices } from '@/lib/real-services';

// The web build is served by the server that it talks to.
const serverUrl =
  Platform.OS === 'web' ? window.location.origin : String(Constants.expoConfig?.extra?.serverUrl);

startApp(realServices(serverUrl));
