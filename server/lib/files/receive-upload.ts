import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import { fileTypeFromFile } from 'file-type';
import multer, { MulterError } from 'multer';

import type { Settings } from '@/server/settings';
import { Refusal } from '@/shared/errors';
import { type FileType, requireFileSize, requireFileType, tooLarge } from '@/shared/files';
import { LIMITS } from '@/shared/limits';

import { INCOMING_FOLDER, storedPath } from './stored-files';

export interface Upload {
  /** A temporary file. `keepUpload` makes it last. */
  path: string;
  sizeBytes: number;
  /** The text parts, unchecked. */
  fields: Record<string, unknown>;
}

interface Incoming {
  settings: Settings;
  request: Request;
  response: Response;
  limitBytes: number;
}

const MOST_FIELDS = 16;
/** Room beside the file for the text parts and every part's headers. */
const FORM_BYTES = 2 * LIMITS.jsonBodyBytes;

/** A fault of the disk stays as it is. Any other is the sender's. */
function explain(error: unknown, limitBytes: number): unknown {
  if (error instanceof Error && 'syscall' in error) return error;
  const code = error instanceof MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') return tooLarge(limitBytes);
  return new Refusal(code === 'LIMIT_UNEXPECTED_FILE' ? 'file_missing' : 'upload_unreadable');
}

async function streamTo(
  folder: string,
  { request, response, limitBytes }: Incoming,
): Promise<Upload> {
  // multer would wait for ever on a request that is already broken off.
  if (request.readableAborted) throw new Refusal('upload_unreadable');
  const readForm = multer({
    dest: folder,
    limits: {
      files: 1,
      fileSize: limitBytes,
      fields: MOST_FIELDS,
      fieldSize: LIMITS.jsonBodyBytes,
      fieldNestingDepth: 0,
    },
  }).single('file');
  await promisify(readForm)(request, response).catch((error: unknown) => {
    throw explain(error, limitBytes);
  });
  const { file } = request;
  if (!file) throw new Refusal('file_missing');
  requireFileSize(file.size, limitBytes);
  return { path: file.path, sizeBytes: file.size, fields: { ...(request.body as object) } };
}

/**
 * Streams a multipart body's `file` part to disk and hands it to `work`. However that ends, the
 * temporary file is gone by the time this settles.
 */
export async function receiveUpload<Result>(
  incoming: Incoming,
  work: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const { settings, request, limitBytes } = incoming;
  if (Number(request.headers['content-length']) > limitBytes + FORM_BYTES)
    throw tooLarge(limitBytes);

  const parent = storedPath(settings, INCOMING_FOLDER);
  await mkdir(parent, { recursive: true });
  const folder = await mkdtemp(parent + path.sep);
  try {
    return await work(await streamTo(folder, incoming));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** The type that the content shows, whatever the sender claimed. Refuses any but `types`. */
export async function judgeType(upload: Upload, types: readonly FileType[]): Promise<FileType> {
  // The detector throws on some damaged archives, which are of no accepted type either.
  const detected = await fileTypeFromFile(upload.path).catch(() => undefined);
  return requireFileType(detected?.mime, types);
}
