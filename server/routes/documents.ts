import { Refusal } from '@/shared/errors';
import { LIMITS } from '@/shared/limits';

import { addDocument } from '../lib/documents/add-document';
import { fileNameOf } from '../lib/documents/document-files';
import { receiveUpload } from '../lib/files/receive-upload';
import { sendStored } from '../lib/files/stored-files';
import { findRecord } from '../lib/records/read-records';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';
import { idInUrl } from './records';

export const documentRoutes: Feature = ({ group }, services) => {
  const { settings, pool } = services;

  group.post('/documents', async (request, response) => {
    const document = await receiveUpload(
      { settings, request, response, limitBytes: LIMITS.fileBytes },
      (upload) => addDocument(services, accessOf(response), upload),
    );
    response.status(201).json(document);
  });

  group.get('/documents/:id/file', async (request, response) => {
    const groupId = accessOf(response).group.id;
    const document = await findRecord(pool, groupId, 'documents', idInUrl(request));
    if (!document || document.deleted) throw new Refusal('not_found');
    sendStored(settings, response, fileNameOf(document), document.mime);
  });
};
