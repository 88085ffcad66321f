import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { addIssue, parseOrRefuse } from '@/shared/issues';
import { LIMITS } from '@/shared/limits';
import { importOptionsSchema } from '@/shared/transfer/import';

import { receiveUpload } from '../lib/files/receive-upload';
import { planImport } from '../lib/import/plan-import';
import { storeImport } from '../lib/import/store-import';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';

const querySchema = z.object({ dryRun: z.stringbool().default(false) });

const formSchema = z.object({
  options: z
    .string()
    .default('{}')
    .transform((json, context): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        return addIssue(context, '', 'unreadable');
      }
    })
    .pipe(importOptionsSchema),
});

export const importRoutes: Feature = ({ group }, services) => {
  group.post('/import', async (request, response) => {
    const access = accessOf(response);
    const { dryRun } = parseOrRefuse(querySchema, request.query);
    const { bytes, options } = await receiveUpload(
      { settings: services.settings, request, response, limitBytes: LIMITS.importBytes },
      async ({ path, fields }) => ({
        ...parseOrRefuse(formSchema, fields),
        bytes: await readFile(path),
      }),
    );
    const plan = planImport(bytes, access.group.currency, options);
    if (!dryRun) await storeImport(services, access, plan, options);
    response.json(plan.summary);
  });
};
