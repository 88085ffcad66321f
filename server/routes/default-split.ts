import type { Feature } from './feature';

export const defaultSplitRoutes: Feature = () => undefined;
