import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { startApp } from '@/components/shell/start-app';
import { crashlyticsReporter } from '@/lib/crash/crashlytics';
import { realServices } from '@/lib/real-services';

// The web build is served by the server that it talks to.
const serverUrl =
  Platform.OS === 'web' ? window.location.origin : String(Constants.expoConfig?.extra?.serverUrl);

startApp({ ...realServices(serverUrl), crashReporter: crashlyticsReporter() });

// Browsers offer service workers over HTTPS only. Without one, only the page's offline start is lost.
if (Platform.OS === 'web')
  window.addEventListener(
    'load',
    () => void navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined),
  );
