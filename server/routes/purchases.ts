import type { Feature } from './feature';

export const purchaseRoutes: Feature = () => undefined;
