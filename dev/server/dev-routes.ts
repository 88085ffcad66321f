import { json, Router } from 'express';
import { z } from 'zod';

import type { Mail } from '@/server/lib/accounts/mailer';
import { signInAs } from '@/server/lib/accounts/sign-in';
import { findOrCreateUser } from '@/server/lib/accounts/users';
import type { Services } from '@/server/services';
import { personName } from '@/shared/fields';
import { parseOrRefuse } from '@/shared/issues';
import { emailAddress } from '@/shared/sign-in';

const signInSchema = z.object({
  email: emailAddress,
  displayName: personName.optional(),
});

/** A sign-in that opens any account, and the mail that would have been sent. */
export function devRoutes(services: Services, mailbox: readonly Mail[]): Router {
  return Router()
    .post('/dev/sign-in', json(), async (request, response) => {
      const { email, displayName } = parseOrRefuse(signInSchema, request.body);
      const user = await findOrCreateUser(services, email);
      response.json(await signInAs(services, user, displayName));
    })
    .get('/dev/mail', (request, response) => {
      response.json({ items: mailbox.filter(({ to }) => to === request.query.to) });
    });
}
