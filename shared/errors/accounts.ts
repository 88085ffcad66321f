import type { ErrorTable } from './table';

export const ACCOUNT_ERRORS = {
  code_refused: [400, 'The code is wrong, has expired or was already used.'],
  link_refused: [400, 'The link is wrong, has expired or was already used.'],
  identity_refused: [400, 'The identity token did not pass its checks.'],
  email_unproven: [400, 'The provider does not vouch for this address. Sign in by e-mail.'],
  provider_not_set_up: [400, 'This server is not set up for that way of signing in.'],
  too_many_guesses: [429, 'Too many wrong codes. The mailed link still works.'],
  mail_not_sent: [503, 'The mail server did not take the message.'],
  vendor_unreachable: [503, 'Apple or Google did not answer. Try again shortly.'],
} as const satisfies ErrorTable;
