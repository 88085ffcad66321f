export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Shorter than the app's own wait, so that it hears why no mail is coming.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 8000, socketTimeout: 10_000 };

export function smtpMailer(url: string, from: string): Mailer {
  return {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      await createTransport({ url, ...TIMEOUTS }, { from }).sendMail(mail);
    },
  };
}
