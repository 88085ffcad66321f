import '@expo/metro-runtime';

import { startApp } from '@/components/shell/start-app';
import { realServices } from '@/lib/real-services';

import { consoleCrashReporter } from './client/console-crash-reporter';
import { localNotifier } from './client/local-notifier';
import { TestLogins } from './client/TestLogins';

// Unset in the exported build that the browser tests use, which the dev server itself serves.
const serverUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? window.location.origin;

startApp({
  ...realServices(serverUrl),
  notifier: localNotifier(),
  crashReporter: consoleCrashReporter,
  SignInExtras: TestLogins,
});
