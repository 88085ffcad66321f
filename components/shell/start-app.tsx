import '@/lib/i18n';
import '@/lib/zod-config';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/lib/services';

import { Routes } from './Routes';

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <Routes services={services} />);
}
