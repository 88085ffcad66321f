import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Response } from 'express';

import type { Settings } from '@/server/settings';

import type { Upload } from './receive-upload';

/** Where uploads wait while they are received and judged. */
export const INCOMING_FOLDER = 'incoming';

/** `name` is a path under UPLOAD_DIR that the server made up. It never holds a user's text. */
export function storedPath({ UPLOAD_DIR }: Settings, name: string): string {
  return path.resolve(UPLOAD_DIR, name);
}

export async function keepUpload(settings: Settings, upload: Upload, name: string): Promise<void> {
  const destination = storedPath(settings, name);
  await mkdir(path.dirname(destination), { recursive: true });
  await rename(upload.path, destination);
}

/** Removes a file or a whole folder, if it is there. */
export function removeStored(settings: Settings, name: string): Promise<void> {
  return rm(storedPath(settings, name), { recursive: true, force: true });
}

/** Sends a user's file so that no browser runs it as a page of ours. A missing one gives 404. */
export function sendStored(
  settings: Settings,
  response: Response,
  name: string,
  mime: string,
): void {
  response.sendFile(name, {
    root: settings.UPLOAD_DIR,
    cacheControl: false,
    headers: {
      'Content-Type': mime,
      'Content-Disposition': 'attachment',
      'Content-Security-Policy': "default-src 'none'; sandbox",
    },
  });
}
