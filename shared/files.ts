import { Refusal } from './errors';
import { megabytes } from './limits';

const TYPE_NAMES = {
  'application/pdf': 'PDF',
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'image/webp': 'WebP',
  'image/heic': 'HEIC',
  // What the content of many HEIC photos says.
  'image/heif': 'HEIC',
};

export type FileType = keyof typeof TYPE_NAMES;

export const DOCUMENT_TYPES: readonly FileType[] = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
];

/** What people call a type, such as "PDF". In lower case it is the file extension. */
export function typeName(type: FileType): string {
  return TYPE_NAMES[type];
}

export function tooLarge(limitBytes: number): Refusal {
  return new Refusal('file_too_large', { limitMb: megabytes(limitBytes) });
}

export function requireFileSize(sizeBytes: number, limitBytes: number): void {
  if (sizeBytes > limitBytes) throw tooLarge(limitBytes);
  if (sizeBytes === 0) throw new Refusal('file_empty');
}

export function requireFileType(mime: string | undefined, types: readonly FileType[]): FileType {
  const type = types.find((accepted) => accepted === mime);
  if (type) return type;
  throw new Refusal('file_type_refused', {
    accepted: [...new Set(types.map(typeName))].join(', '),
  });
}
