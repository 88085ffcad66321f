import { randomUUID } from 'node:crypto';

import type { Services } from '@/server/services';
import { isRefusal, Refusal } from '@/shared/errors';
import { id } from '@/shared/fields';
import { DOCUMENT_TYPES } from '@/shared/files';
import { parseOrRefuse } from '@/shared/issues';
import type { AnyRecord } from '@/shared/records/next-version';
import { type Write, writeStampSchema } from '@/shared/records/write';

import { judgeType, type Upload } from '../files/receive-upload';
import { keepUpload, removeStored } from '../files/stored-files';
import type { Access } from '../groups/access';
import { applyWrite } from '../records/apply-write';
import { fileNameOf } from './document-files';
import { requireRoomForFile } from './storage-quota';

const uploadStampSchema = writeStampSchema.extend({ id });

function writeIn({ fields: parts }: Upload): Write {
  // A form has no null, so an empty part counts as left out.
  const fields = Object.fromEntries(Object.entries(parts).filter(([, value]) => value !== ''));
  return { ...parseOrRefuse(uploadStampSchema, fields), kind: 'documents', action: 'put', fields };
}

/** The file is in place before its record commits, so no document is ever without one. */
export async function addDocument(
  services: Services,
  access: Access,
  upload: Upload,
): Promise<AnyRecord> {
  const { settings } = services;
  const { sizeBytes } = upload;
  const mime = await judgeType(upload, DOCUMENT_TYPES);
  const fileRef = randomUUID();
  const name = fileNameOf({ groupId: access.group.id, fileRef });
  try {
    return await applyWrite(services, access, writeIn(upload), async (change, before) => {
      if (before) throw new Refusal(before.deleted ? 'record_deleted' : 'file_fixed');
      await requireRoomForFile(change.db, settings, access.userId, sizeBytes);
      await keepUpload(settings, upload, name);
      return { fileRef, mime, sizeBytes };
    });
  } catch (error) {
    // After any other failure the commit may have gone through, so the sweep decides.
    if (isRefusal(error)) await removeStored(settings, name);
    throw error;
  }
}
