import cors from 'cors';
import { Router } from 'express';

import type { Mail } from '@/server/lib/accounts/mailer';
import { createLogger } from '@/server/lib/log';
import type { Providers } from '@/server/services';
import { type Environment, readSettings } from '@/server/settings';
import { type RunningServer, startServer } from '@/server/start';
import { configuredVendors, type VendorUrls } from '@/server/vendors';

import { DEV_DATABASE_URL } from './database';
import { devRoutes } from './dev-routes';
import { localStore } from './local-store';

const DEFAULTS = {
  DATABASE_URL: DEV_DATABASE_URL,
  // The test login opens any account, so other machines are kept out unless HOST says otherwise.
  HOST: '127.0.0.1',
  PORT: '3000',
  PUBLIC_URL: 'http://localhost:8081',
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'Tallyfolk <hello@tallyfolk.test>',
  UPLOAD_DIR: '.data/uploads',
};

export interface DevServerOptions extends Partial<Omit<Providers, 'settings'>> {
  environment: Environment;
  webDirectory?: string;
  vendorUrls?: VendorUrls;
  onMail?(mail: Mail): void;
}

/** The real server, with stand-ins for what a developer's machine lacks. */
export function startDevServer({
  environment,
  webDirectory,
  vendorUrls,
  onMail,
  ...providers
}: DevServerOptions): Promise<RunningServer> {
  const settings = readSettings({ ...DEFAULTS, ...environment });
  const mailbox: Mail[] = [];
  const mailer = {
    async send(mail: Mail): Promise<void> {
      mailbox.push(mail);
      onMail?.(mail);
    },
  };
  const { identityProviders, stores } = configuredVendors(settings, vendorUrls);
  return startServer(
    {
      settings,
      mailer,
      identityProviders,
      stores: [...stores, localStore],
      logger: createLogger(),
      now: () => new Date(),
      ...providers,
    },
    {
      webDirectory,
      front: (services) =>
        Router().use(
          cors({ origin: [settings.PUBLIC_URL], maxAge: 600 }),
          devRoutes(services, mailbox),
        ),
    },
  );
}
