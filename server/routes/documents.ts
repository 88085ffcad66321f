import type { Feature } from './feature';

export const documentRoutes: Feature = () => undefined;
