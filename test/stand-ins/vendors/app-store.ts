import 'reflect-metadata';

import { randomUUID } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { generateKeyPair, SignJWT } from 'jose';

export const APP_STORE_APP_ID = 1234567890;

const ASN1_NULL = new Uint8Array([5, 0]);
const marker = (oid: string) => new Extension(oid, false, ASN1_NULL);
const isAuthority = new BasicConstraintsExtension(true);

async function certify(
  name: string,
  extensions: Extension[],
  issuer?,
  notAfter = new Date('2049-01-01'),
) {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions,
  });
  return { certificate, privateKey };
}

export const makeRoot = () => certify('Test Root', [isAuthority]);

/** Signs as the App Store does, with a chain of three certificates that ends in `root`. */
export async function appStoreSigner(root, { leafExpires = undefined, isMarked = true } = {}) {
  const intermediate = await certify(
    'Test Authority',
    [isAuthority, marker('1.2.840.113635.100.6.2.1')],
    root,
  );
  const leafMarker = marker(isMarked ? '1.2.840.113635.100.6.11.1' : '1.2.3.4');
  const leaf = await certify('Test Signer', [leafMarker], intermediate, leafExpires);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const sign = (payload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey);
  const app = { bundleId: 'app.tallyfolk', environment: 'Production' };

  const transaction = (fields = {}) =>
    sign({
      ...app,
      productId: 'premium',
      originalTransactionId: randomUUID(),
      signedDate: Date.now(),
      ...fields,
    });

  return {
    receipt: async (fields = {}) => ({ store: 'app-store', proof: await transaction(fields) }),
    notification: async (notificationType: string, fields = {}) => ({
      signedPayload: await sign({
        notificationType,
        signedDate: Date.now(),
        data: {
          ...app,
          appAppleId: APP_STORE_APP_ID,
          signedTransactionInfo: await transaction(fields),
        },
      }),
    }),
  };
}
