import { parseOrRefuse } from '@/shared/issues';
import {
  codeProofSchema,
  identityProofSchema,
  linkProofSchema,
  linkRequestSchema,
  PROVIDER_NAMES,
  type SignInOffers,
} from '@/shared/sign-in';

import { issueNonce, signInWithIdentity } from '../lib/accounts/identities';
import { mailCode, readLink, spendCode, spendLink } from '../lib/accounts/mailed-codes';
import { bearerToken, endSession, extendSession } from '../lib/accounts/sessions';
import { signInAs } from '../lib/accounts/sign-in';
import { findOrCreateUser, getUser } from '../lib/accounts/users';
import { callerOf } from '../middleware/guards';
import { networkOf } from '../middleware/rate-limit';
import type { Feature } from './feature';

export const signInRoutes: Feature = ({ open, user }, services) => {
  open.post('/auth/request-link', async (request, response) => {
    const { email } = parseOrRefuse(linkRequestSchema, request.body);
    await mailCode(services, email, networkOf(request));
    response.status(204).end();
  });

  open.post('/auth/read-link', async (request, response) => {
    const { token } = parseOrRefuse(linkProofSchema, request.body);
    response.json({ email: await readLink(services, token) });
  });

  open.post('/auth/verify', async (request, response) => {
    const { data: link } = linkProofSchema.safeParse(request.body);
    const email = link
      ? await spendLink(services, link.token)
      : await spendCode(services, parseOrRefuse(codeProofSchema, request.body), networkOf(request));
    response.json(await signInAs(services, await findOrCreateUser(services, email)));
  });

  open.get('/auth/providers', (_request, response) => {
    const { apple, google } = services.identityProviders;
    response.json({ apple: Boolean(apple), google: google?.offer ?? null } satisfies SignInOffers);
  });

  open.post('/auth/nonce', async (request, response) => {
    response.json({ nonce: await issueNonce(services, networkOf(request)) });
  });

  for (const provider of PROVIDER_NAMES) {
    open.post(`/auth/${provider}`, async (request, response) => {
      const proof = parseOrRefuse(identityProofSchema, request.body);
      response.json(await signInWithIdentity(services, provider, proof));
    });
  }

  user.post('/auth/refresh', async (request, response) => {
    const caller = callerOf(response);
    await extendSession(services, caller);
    response.json({
      token: bearerToken(request.headers.authorization),
      user: await getUser(services.db, caller.userId),
    });
  });

  user.post('/auth/sign-out', async (_request, response) => {
    await endSession(services, callerOf(response));
    response.status(204).end();
  });
};
