import type { Feature } from './feature';

export const placeSearchRoutes: Feature = () => undefined;
