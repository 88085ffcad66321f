import type { Event, Notification as PhoneNotification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Message, Notifier } from '@/lib/notifications/notifier';

type Listener = (message: Pick<Message, 'href'>) => void;
type Display = (onTap: Listener) => Omit<Notifier, 'onMessage'>;

const CHANNEL = { id: 'groups', name: 'Group activity' };

const phoneDisplay: Display = (onTap) => {
  const open = (notification: PhoneNotification | undefined): void => {
    const href = notification?.data?.href;
    if (typeof href === 'string') onTap({ href });
  };

  // Importing notifee throws where its native module is missing, as in Expo Go.
  async function load(): Promise<typeof import('@notifee/react-native')> {
    const library = await import('@notifee/react-native');
    const { default: notifee, EventType } = library;
    const onEvent = async ({ type, detail }: Event): Promise<void> => {
      if (type === EventType.PRESS) open(detail.notification);
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    if (Platform.OS === 'android') {
      await notifee.createChannel(CHANNEL);
      // iOS reports the tap that launched the app as an event.
      open((await notifee.getInitialNotification())?.notification);
    }
    return library;
  }
  let loaded: ReturnType<typeof load> | undefined;

  return {
    async register() {
      const { default: notifee, AuthorizationStatus } = await (loaded ??= load());
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async showLocal({ id, title, body, href }) {
      const { default: notifee } = await (loaded ??= load());
      await notifee.displayNotification({
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        data: { href },
        android: { channelId: CHANNEL.id, pressAction: { id: 'default' } },
      });
    },
  };
};

/** On Android, notifee reads a notification's text as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

const browserDisplay: Display = (onTap) => ({
  register: async () => (await Notification.requestPermission()) === 'granted',
  async showLocal({ id, title, body, href }) {
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => {
      notification.close();
      window.focus();
      onTap({ href });
    });
  },
});

/** Shows notifications made on the device itself, so only while the app runs. */
export function localNotifier(): Notifier {
  // The tap that launches the app comes before anything listens.
  const earlyTaps: Parameters<Listener>[0][] = [];
  let listener: Listener | undefined;
  const display = Platform.OS === 'web' ? browserDisplay : phoneDisplay;
  return {
    ...display((message) => (listener ? listener(message) : earlyTaps.push(message))),
    onMessage(next) {
      listener = next;
      for (const message of earlyTaps.splice(0)) next(message);
      return () => (listener = undefined);
    },
  };
}
