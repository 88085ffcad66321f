import '@expo/metro-runtime';

import { startApp } from '@/components/shell/start-app';
import { realServices } from '@/lib/real-services';

import { TestLogins } from './client/TestLogins';

// Unset in the exported build that the browser tests use, which the dev server itself serves.
const serverUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? window.location.origin;

startApp({ ...realServices(serverUrl), SignInExtras: TestLogins });
