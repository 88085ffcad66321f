import { parseOrRefuse } from '@/shared/issues';
import { profileSchema } from '@/shared/users';

import { AVATAR_BYTES, findAvatar, storeAvatar } from '../lib/accounts/avatars';
import { deleteAccount } from '../lib/accounts/delete-account';
import { updateProfile } from '../lib/accounts/profile';
import { getUser } from '../lib/accounts/users';
import { receiveUpload } from '../lib/files/receive-upload';
import { sendStored } from '../lib/files/stored-files';
import { callerOf } from '../middleware/guards';
import type { Feature } from './feature';
import { idInUrl } from './records';

export const profileRoutes: Feature = ({ user }, services) => {
  const { db, settings } = services;

  user.get('/me', async (_request, response) => {
    response.json(await getUser(db, callerOf(response).userId));
  });

  user.patch('/me', async (request, response) => {
    const profile = parseOrRefuse(profileSchema, request.body);
    response.json(await updateProfile(services, callerOf(response).userId, profile));
  });

  user.delete('/me', async (_request, response) => {
    await deleteAccount(services, callerOf(response).userId);
    response.status(204).end();
  });

  user.put('/me/avatar', async (request, response) => {
    const { userId } = callerOf(response);
    const avatarUrl = await receiveUpload(
      { settings, request, response, limitBytes: AVATAR_BYTES },
      (upload) => storeAvatar(settings, userId, upload),
    );
    response.json(await updateProfile(services, userId, { avatarUrl }));
  });

  user.delete('/me/avatar', async (_request, response) => {
    response.json(await updateProfile(services, callerOf(response).userId, { avatarUrl: null }));
  });

  user.get('/users/:id/avatar/:file', async (request, response) => {
    const viewerId = callerOf(response).userId;
    const { name, mime } = await findAvatar(db, viewerId, idInUrl(request), request.params.file);
    response.vary('Authorization').set('Cache-Control', 'private, max-age=604800, immutable');
    sendStored(settings, response, name, mime);
  });
};
