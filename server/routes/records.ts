import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

import { Refusal } from '@/shared/errors';
import { id } from '@/shared/fields';
import { parseOrRefuse } from '@/shared/issues';
import { type Kind, KINDS } from '@/shared/records/kinds';
import { type RecordPage, type WriteAction, writeStampSchema } from '@/shared/records/write';

import { addProgress } from '../lib/documents/add-progress';
import { applyWrite } from '../lib/records/apply-write';
import { readPage } from '../lib/records/read-records';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';

const listQuery = z.object({ since: z.coerce.number().int().min(0).default(0) });

/** Fields that follow from other records, and so are added to each reply and never stored. */
const COMPLETERS: Partial<Record<Kind, typeof addProgress>> = { 'document-requests': addProgress };

/** The `:id` in a URL. One that is no UUID names nothing. */
export function idInUrl(request: Request): string {
  const parsed = id.safeParse(request.params.id);
  if (!parsed.success) throw new Refusal('not_found');
  return parsed.data;
}

export const recordRoutes: Feature = ({ group }, services) => {
  function writer(kind: Kind, action: WriteAction): RequestHandler {
    return async (request, response) => {
      const recordId = idInUrl(request);
      const stamp = parseOrRefuse(
        writeStampSchema,
        action === 'delete' ? request.query : request.body,
      );
      const fields =
        action === 'put' || action === 'patch' ? (request.body as Record<string, unknown>) : {};
      const access = accessOf(response);
      const record = await applyWrite(services, access, {
        ...stamp,
        kind,
        id: recordId,
        action,
        fields,
      });
      const completed = await COMPLETERS[kind]?.(services, access.group.id, [record]);
      response.json(completed?.[0] ?? record);
    };
  }

  for (const kind of KINDS) {
    group.get(`/${kind}`, async (request, response) => {
      const { since } = parseOrRefuse(listQuery, request.query);
      const access = accessOf(response);
      const json = await readPage(services.pool, access.group, kind, since);
      const complete = COMPLETERS[kind];
      if (!complete) return void response.type('json').send(json);
      const page = JSON.parse(json) as RecordPage;
      response.json({ ...page, items: await complete(services, access.group.id, page.items) });
    });
    group
      .route(`/${kind}/:id`)
      .put(writer(kind, 'put'))
      .patch(writer(kind, 'patch'))
      .delete(writer(kind, 'delete'));
    group.post(`/${kind}/:id/restore`, writer(kind, 'restore'));
  }
};
