import { withQuery } from '@/lib/navigation';

export const NEW_GROUP_HREF = '/groups/new';

export function joinHref(code?: string): string {
  return withQuery('/join', code ? { code } : {});
}
