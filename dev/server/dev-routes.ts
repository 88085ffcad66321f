import { eq } from 'drizzle-orm';
import { json, Router } from 'express';
import { z } from 'zod';

import { users } from '@/server/db/schema/accounts';
import type { Mail } from '@/server/lib/accounts/mailer';
import { openSession } from '@/server/lib/accounts/sessions';
import { findOrCreateUser, getUser } from '@/server/lib/accounts/users';
import type { Services } from '@/server/services';
import { personName } from '@/shared/fields';
import { parseOrRefuse } from '@/shared/issues';

const signInSchema = z.object({
  email: z.email().toLowerCase(),
  displayName: personName.optional(),
});

/** A sign-in that opens any account, and the mail that would have been sent. */
export function devRoutes(services: Services, mailbox: readonly Mail[]): Router {
  return Router()
    .post('/dev/sign-in', json(), async (request, response) => {
      const { email, displayName } = parseOrRefuse(signInSchema, request.body);
      const { id, displayName: givenName } = await findOrCreateUser(services, email);
      if (displayName && !givenName)
        await services.db.update(users).set({ displayName }).where(eq(users.id, id));
      response.json({
        token: await openSession(services, id),
        user: await getUser(services.db, id),
      });
    })
    .get('/dev/mail', (request, response) => {
      response.json({ items: mailbox.filter(({ to }) => to === request.query.to) });
    });
}
