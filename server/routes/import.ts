import type { Feature } from './feature';

export const importRoutes: Feature = () => undefined;
