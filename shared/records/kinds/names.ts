export const KINDS = [
  'expenses',
  'repayments',
  'schedules',
  'shopping',
  'events',
  'tasks',
  'notes',
  'polls',
  'votes',
  'documents',
  'document-requests',
  'answers',
  'places',
  'stops',
] as const;

export type Kind = (typeof KINDS)[number];
