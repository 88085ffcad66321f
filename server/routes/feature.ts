import type { Router } from 'express';

import type { Services } from '../services';

export interface Routers {
  /** Under `/api`, for anyone. */
  open: Router;
  /** Under `/api`, for a signed-in user: see `callerOf`. */
  user: Router;
  /** Under `/api/groups/:groupId`, for that group's active members: see `accessOf`. */
  group: Router;
}

/** Adds one feature's routes. It cannot reach a router that lacks its guard. */
export type Feature = (routers: Routers, services: Services) => void;
