import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

import { Refusal } from '@/shared/errors';
import { id } from '@/shared/fields';
import { parseOrRefuse } from '@/shared/issues';
import { type Kind, KINDS } from '@/shared/records/kinds';
import { type WriteAction, writeStampSchema } from '@/shared/records/write';

import { applyWrite } from '../lib/records/apply-write';
import { readPage } from '../lib/records/read-records';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';

const listQuery = z.object({ since: z.coerce.number().int().min(0).default(0) });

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
      response.json(
        await applyWrite(services, accessOf(response), {
          ...stamp,
          kind,
          id: recordId,
          action,
          fields,
        }),
      );
    };
  }

  for (const kind of KINDS) {
    group.get(`/${kind}`, async (request, response) => {
      const { since } = parseOrRefuse(listQuery, request.query);
      response
        .type('json')
        .send(await readPage(services.pool, accessOf(response).group, kind, since));
    });
    group
      .route(`/${kind}/:id`)
      .put(writer(kind, 'put'))
      .patch(writer(kind, 'patch'))
      .delete(writer(kind, 'delete'));
    group.post(`/${kind}/:id/restore`, writer(kind, 'restore'));
  }
};
