import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express, { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';

import { APP_STORE_APP_ID, makeRoot } from './app-store';

const APP_ID = 'app.tallyfolk';
const APPLE = 'https://appleid.apple.com';
const SERVICE_ACCOUNT = 'billing@tallyfolk.test';

const USUAL_CLAIMS = {
  apple: { iss: APPLE, aud: APP_ID, email_verified: 'true' },
  google: { iss: 'https://accounts.google.com', aud: 'web-client', email_verified: true },
};

export const rsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const pemOf = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/** Refuses a request whose form does not hold, in `field`, a JWT signed with `keys`. */
const signedBy = (keys, field, expected) => (request, response, next) =>
  jwtVerify(request.body[field], keys.publicKey, expected).then(
    () => next(),
    () => response.status(400).json({ error: 'invalid_client' }),
  );

function appleRoutes(state, teamKeys) {
  const fromOurApp = signedBy(teamKeys, 'client_secret', {
    issuer: 'TEAM',
    subject: APP_ID,
    audience: APPLE,
  });
  return Router()
    .post('/token', fromOurApp, ({ body }, response) =>
      response.json({ refresh_token: `refresh-${body.code}` }),
    )
    .post('/revoke', fromOurApp, ({ body }, response) => {
      state.revoked.push(body.token);
      response.end();
    });
}

function playRoutes(state) {
  return Router()
    .use(({ headers }, response, next) =>
      headers.authorization === 'Bearer play-access' ? next() : response.sendStatus(401),
    )
    .get('/products/premium/tokens/:token', ({ params }, response) => {
      const purchase = state.playPurchases.get(params.token);
      response.status(purchase ? 200 : 400).json(purchase ?? { error: { code: 400 } });
    })
    .post('/products/premium/tokens/:token\\:acknowledge', ({ params }, response) => {
      state.playPurchases.get(params.token).acknowledgementState = 1;
      response.sendStatus(204);
    })
    .get('/voidedpurchases', ({ query }, response) => {
      // One to a page.
      const index = Number(query.token ?? 0);
      const nextPageToken = state.playVoided[index + 1] && String(index + 1);
      response.json({
        voidedPurchases: state.playVoided.slice(index, index + 1),
        tokenPagination: { nextPageToken },
      });
    });
}

/** Apple's and Google's servers on a loopback port, and the options that point a test server at them. */
export async function startVendors() {
  const [issuerKeys, accountKeys] = [rsaKeys(), rsaKeys()];
  const teamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const root = await makeRoot();
  const state = {
    /** Requests whose path matches get a 503. */
    outage: null as RegExp | null,
    /** The claims of whoever picks an account on Google's page. */
    googleUser: {},
    revoked: [],
    playPurchases: new Map(),
    playVoided: [],
  };

  const identityToken = (provider, claims, { privateKey } = issuerKeys) =>
    new SignJWT({
      ...USUAL_CLAIMS[provider],
      sub: randomUUID(),
      exp: Date.now() / 1000 + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'issuer' })
      .sign(privateKey);

  const app = express();
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;
  const fromOurAccount = signedBy(accountKeys, 'assertion', {
    issuer: SERVICE_ACCOUNT,
    audience: `${url}/google/token`,
  });
  app
    .use((request, response, next) =>
      state.outage?.test(request.path) ? response.sendStatus(503) : next(),
    )
    .use(express.urlencoded())
    .get('/:provider/keys', (_request, response) =>
      response.json({
        keys: [{ ...issuerKeys.publicKey.export({ format: 'jwk' }), kid: 'issuer' }],
      }),
    )
    .get('/google/authorize', async ({ query }, response) => {
      const token = await identityToken('google', {
        ...state.googleUser,
        aud: query.client_id,
        nonce: query.nonce,
      });
      response.redirect(`${query.redirect_uri}#state=${query.state}&id_token=${token}`);
    })
    .post('/google/token', fromOurAccount, (_request, response) =>
      response.json({ access_token: 'play-access' }),
    )
    .use('/apple', appleRoutes(state, teamKeys))
    .use(`/play/${APP_ID}/purchases`, playRoutes(state));

  const folder = await mkdtemp(path.join(tmpdir(), 'tallyfolk-keys-'));
  async function fileOf(content) {
    const file = path.join(folder, randomUUID());
    await writeFile(file, content);
    return file;
  }

  return {
    state,
    root,
    identityToken,
    serverOptions: {
      vendorUrls: {
        appleAuth: `${url}/apple`,
        googleAuthorization: `${url}/google/authorize`,
        googleKeys: `${url}/google/keys`,
        googleToken: `${url}/google/token`,
        playApps: `${url}/play`,
      },
      environment: {
        APPLE_TEAM_ID: 'TEAM',
        APPLE_SIGN_IN_KEY_ID: 'KEY',
        APPLE_SIGN_IN_KEY_FILE: await fileOf(pemOf(teamKeys)),
        GOOGLE_IOS_CLIENT_ID: 'ios-client',
        GOOGLE_WEB_CLIENT_ID: 'web-client',
        APP_STORE_APP_ID: String(APP_STORE_APP_ID),
        APP_STORE_ROOT_CERT_FILE: await fileOf(Buffer.from(root.certificate.rawData)),
        PLAY_SERVICE_ACCOUNT_FILE: await fileOf(
          JSON.stringify({ client_email: SERVICE_ACCOUNT, private_key: pemOf(accountKeys) }),
        ),
      },
    },
    async stop() {
      listener.close().closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}
