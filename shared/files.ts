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

/** What people call a type, such as "PDF". Undefined for one that is never accepted. */
export function typeName(mime: string): string | undefined {
  return Object.entries(TYPE_NAMES).find(([type]) => type === mime)?.[1];
}

export function extensionOf(mime: string): string {
  return typeName(mime)?.toLowerCase() ?? 'bin';
}

// At four bytes a character, this stays within every file system's 255.
const LONGEST_STEM = 60;

/** A name with an extension, made fit for any file system. */
export function safeFileName(name: string): string {
  const dot = name.lastIndexOf('.');
  const stem = name.slice(0, dot).replace(/^\.+|[\0-\x1f\\/:*?"<>|%#[\]{}^`]+/g, '_');
  return [...stem].slice(0, LONGEST_STEM).join('') + name.slice(dot);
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
