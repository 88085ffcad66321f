import { samplePdf } from '@/dev/documents';

/** A PDF of exactly this many bytes. */
export function pdfOfSize(sizeBytes: number) {
  return Buffer.concat([samplePdf()], sizeBytes);
}

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Only the header, which is all that tells the type. */
export const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex');

/** Only the header, so nothing can draw it. */
export function heic(brand = 'heic') {
  return Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0mif1heic`, 'latin1');
}
