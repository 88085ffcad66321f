import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { FileStore } from './device/file-store';
import type { CrashReporter } from './crash/crash-reporter';
import type { SignInStore } from './device/sign-in-store';
import type { Notifier } from './notifications/notifier';
import type { ReplicaServices } from './sync/replica';

/** Everything that the app needs from outside itself. An entry point hands these in. */
export interface Services extends ReplicaServices {
  /** The server's address, with no slash at the end. */
  serverUrl: string;
  /** Where links that people share, such as invites, point. */
  linkUrl: string;
  files: FileStore;
  signInStore: SignInStore;
  /** Absent in a build that has no store to buy from. */
  billing?: Billing;
  /** Absent in a build that cannot show notifications. */
  notifier?: Notifier;
  /** Absent in a browser, and in a phone build that was not given Firebase's files. */
  crashReporter?: CrashReporter;
  /** Further ways to sign in, shown below the app's own. */
  SignInExtras?: ComponentType;
}
