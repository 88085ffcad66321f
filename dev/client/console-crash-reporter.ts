import { type CrashReporter, scrubbed } from '@/lib/crash/crash-reporter';

/** Prints what Crashlytics would be sent. */
export const consoleCrashReporter: CrashReporter = {
  report: (error) => console.warn('Crash report:', scrubbed(error).stack),
};
