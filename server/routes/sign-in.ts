import type { Feature } from './feature';

export const signInRoutes: Feature = () => undefined;
