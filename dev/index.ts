import '@expo/metro-runtime';

import { startApp } from '@/components/shell/start-app';
import { realServices } from '@/lib/real-services';

import { consoleCrashReporter } from './client/console-crash-reporter';
import { localBilling } from './client/local-billing';
import { localNotifier } from './client/local-notifier';
import { TestLogins } from './client/TestLogins';

// Unset in the exported build that the browser tests use, which the dev server itself serves.
const serverUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? window.location.origin;
const services = realServices(serverUrl);

startApp({
  ...services,
  billing: localBilling(services.storage),
  notifier: localNotifier(),
  crashReporter: consoleCrashReporter,
  SignInExtras: TestLogins,
});
