import type { RequestHandler } from 'express';

import { exportFile, type ExportFormat } from '@/shared/transfer/export-file';

import { changeAsMember } from '../lib/groups/access';
import { selectRecords } from '../lib/records/read-records';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';

export const exportRoutes: Feature = (routers, services) => {
  function exporter(format: ExportFormat): RequestHandler {
    return async (_request, response) => {
      // Under the group's lock, so that the members and every kind come from the same moment.
      const file = await changeAsMember(
        services,
        accessOf(response),
        ({ db, group, members, now }) =>
          exportFile(format, {
            group,
            members,
            day: now.slice(0, 10),
            read: (kind) => selectRecords(db, group.id, kind),
          }),
      );
      response.attachment(file.name).type(file.mime).send(file.text);
    };
  }

  routers.group.get('/export.csv', exporter('csv'));
  routers.group.get('/export.json', exporter('json'));
};
