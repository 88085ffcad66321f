import { expect, test } from 'vitest';

import { readSettings } from './settings';
import { configuredVendors } from './vendors';

const REQUIRED = {
  DATABASE_URL: 'postgres://db.test/tallyfolk',
  PORT: '3000',
  PUBLIC_URL: 'https://tallyfolk.test/',
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'hello@tallyfolk.test',
  UPLOAD_DIR: 'uploads',
};

test('six settings are enough, and switch on no provider and no store', () => {
  const settings = readSettings(REQUIRED);
  expect(settings).toMatchObject({ PUBLIC_URL: 'https://tallyfolk.test', APP_ID: 'app.tallyfolk' });
  expect(configuredVendors(settings)).toEqual({ identityProviders: {}, stores: [] });
});

test('every missing or wrong setting is named', () => {
  const read = () =>
    readSettings({ ...REQUIRED, MAIL_FROM: '', PORT: 'http', APP_STORE_APP_ID: '1' });
  expect(read).toThrow('MAIL_FROM is not set.');
  expect(read).toThrow('PORT is not valid');
  expect(read).toThrow('APP_STORE_ROOT_CERT_FILE is not set, and APP_STORE_APP_ID needs it.');
});

test('fingerprints may have spaces around their commas', () => {
  const settings = readSettings({ ...REQUIRED, ANDROID_CERT_FINGERPRINTS: 'AA:01, BB:02,' });
  expect(settings.ANDROID_CERT_FINGERPRINTS).toEqual(['AA:01', 'BB:02']);
});

test.each(['missing.json', 'package.json'])('%s is named as no service account file', (file) => {
  const settings = readSettings({ ...REQUIRED, PLAY_SERVICE_ACCOUNT_FILE: file });
  expect(() => configuredVendors(settings)).toThrow('PLAY_SERVICE_ACCOUNT_FILE is not valid');
});
