import type { Feature } from './feature';

export const activityRoutes: Feature = () => undefined;
