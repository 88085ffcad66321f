import { smtpMailer } from './lib/accounts/mailer';
import { createLogger } from './lib/log';
import { readSettings, SettingsError } from './settings';
import { startServer } from './start';
import { configuredVendors } from './vendors';

const logger = createLogger();

try {
  const settings = readSettings(process.env);
  const server = await startServer(
    {
      settings,
      logger,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      ...configuredVendors(settings),
      now: () => new Date(),
    },
    { webDirectory: 'dist/web' },
  );
  logger.info({ port: server.port }, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
} catch (error) {
  if (error instanceof SettingsError) process.stderr.write(`${error.message}\n`);
  else logger.fatal({ error }, 'could not start: check DATABASE_URL and PORT');
  process.exit(1);
}
