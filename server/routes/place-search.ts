import { z } from 'zod';

import { title } from '@/shared/fields';
import { parseOrRefuse } from '@/shared/issues';

import { findPlaces } from '../lib/find-places';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';

const searchQuery = z.object({ q: title });

export const placeSearchRoutes: Feature = ({ group }, { db }) => {
  group.get('/places/search', async (request, response) => {
    const { q } = parseOrRefuse(searchQuery, request.query);
    response.json({ items: await findPlaces(db, accessOf(response).group.id, q) });
  });
};
