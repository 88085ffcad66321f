import { Platform } from 'react-native';

import { axiosTransport } from './api/transport';
import { browserFiles } from './device/browser-files';
import { browserStorage } from './device/browser-storage';
import { deviceNetwork } from './device/network';
import { phoneFiles } from './device/phone-files';
import { phoneStorage } from './device/phone-storage';
import { browserSignInStore, phoneSignInStore } from './device/sign-in-store';
import { newId } from './ids';
import { signalrRealtime } from './realtime/signalr';
import type { Services } from './services';
import { sendWriteWithFiles } from './sync/send-write';

export function realServices(serverUrl: string): Services {
  const inBrowser = Platform.OS === 'web';
  const storage = inBrowser ? browserStorage() : phoneStorage();
  const files = inBrowser ? browserFiles(serverUrl) : phoneFiles(serverUrl);
  return {
    serverUrl,
    linkUrl: inBrowser ? window.location.origin : serverUrl,
    storage,
    files,
    signInStore: inBrowser ? browserSignInStore() : phoneSignInStore(storage),
    transport: axiosTransport(serverUrl),
    realtime: signalrRealtime(serverUrl),
    network: deviceNetwork,
    sendWrite: sendWriteWithFiles(files),
    newId,
    now: () => new Date(),
  };
}
