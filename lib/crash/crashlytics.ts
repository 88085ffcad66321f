import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { type CrashReporter, scrubbed } from './crash-reporter';

type Library = typeof import('@react-native-firebase/crashlytics');

function start({ getCrashlytics, recordError }: Library): CrashReporter {
  const crashlytics = getCrashlytics();
  const report = (error: unknown): void => recordError(crashlytics, scrubbed(error));
  // Making the instance installed a handler that sends a message as it is, then ends the app.
  const reportAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    isFatal ? reportAndCrash(scrubbed(error), isFatal) : report(error),
  );
  return { report };
}

function startWhenLoaded(library: Promise<Library>): CrashReporter {
  const started = library.then(start);
  return { report: (error) => void started.then(({ report }) => report(error)) };
}

/** Crashlytics, in a phone build that was given Firebase's files. Otherwise none. */
export function crashlyticsReporter(): CrashReporter | undefined {
  // The bundler drops this whole branch, and Firebase with it, from the web build.
  if (Platform.OS !== 'web') {
    if (Constants.expoConfig?.extra?.crashlytics === true)
      return startWhenLoaded(import('@react-native-firebase/crashlytics'));
  }
  return undefined;
}
