import type { Feature } from './feature';

export const exportRoutes: Feature = () => undefined;
