import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { appleSignIn } from './lib/accounts/apple';
import { googleSignIn } from './lib/accounts/google';
import type { IdentityProviders } from './lib/accounts/identity-provider';
import { appStore } from './lib/billing/app-store';
import { playStore, readServiceAccount } from './lib/billing/play';
import type { Store } from './lib/billing/store';
import type { Providers } from './services';
import { type Settings, SettingsError } from './settings';

const VENDOR_URLS = {
  appleAuth: 'https://appleid.apple.com/auth',
  googleAuthorization: 'https://accounts.google.com/o/oauth2/v2/auth',
  googleKeys: 'https://www.googleapis.com/oauth2/v3/certs',
  googleToken: 'https://oauth2.googleapis.com/token',
  playApps: 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications',
};

export type VendorUrls = typeof VENDOR_URLS;

function fromFile<Content>(
  settings: Settings,
  name: Extract<keyof Settings, `${string}_FILE`>,
  parse: (bytes: Buffer) => Content,
): Content | undefined {
  const path = settings[name];
  try {
    return path === undefined ? undefined : parse(readFileSync(path));
  } catch {
    throw new SettingsError(`${name} is not valid: the file is missing or of the wrong kind.`);
  }
}

function identityProvidersIn(settings: Settings, urls: VendorUrls): IdentityProviders {
  const { APP_ID: appId, APPLE_TEAM_ID: teamId, APPLE_SIGN_IN_KEY_ID: keyId } = settings;
  const providers: IdentityProviders = {};

  const key = fromFile(settings, 'APPLE_SIGN_IN_KEY_FILE', createPrivateKey);
  if (key && keyId && teamId)
    providers.apple = appleSignIn({ url: urls.appleAuth, appId, teamId, keyId, key });

  const clientIds = {
    ios: settings.GOOGLE_IOS_CLIENT_ID,
    android: settings.GOOGLE_ANDROID_CLIENT_ID,
    web: settings.GOOGLE_WEB_CLIENT_ID,
  };
  if (Object.values(clientIds).some(Boolean)) {
    providers.google = googleSignIn(urls.googleKeys, {
      clientIds,
      authorizationEndpoint: urls.googleAuthorization,
      tokenEndpoint: urls.googleToken,
    });
  }
  return providers;
}

function storesIn(settings: Settings, urls: VendorUrls): Store[] {
  const { APP_ID: appId, APP_STORE_APP_ID: appAppleId } = settings;
  const stores: Store[] = [];

  const root = fromFile(
    settings,
    'APP_STORE_ROOT_CERT_FILE',
    (bytes) => new X509Certificate(bytes),
  );
  if (root && appAppleId) stores.push(appStore({ root, appId, appAppleId }));

  const account = fromFile(settings, 'PLAY_SERVICE_ACCOUNT_FILE', readServiceAccount);
  if (account)
    stores.push(
      playStore({ account, tokenUrl: urls.googleToken, appUrl: `${urls.playApps}/${appId}` }),
    );
  return stores;
}

/** The Apple and Google services that the settings switch on. */
export function configuredVendors(
  settings: Settings,
  urls: VendorUrls = VENDOR_URLS,
): Pick<Providers, 'identityProviders' | 'stores'> {
  return {
    identityProviders: identityProvidersIn(settings, urls),
    stores: storesIn(settings, urls),
  };
}
