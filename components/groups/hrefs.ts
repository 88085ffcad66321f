export const NEW_GROUP_HREF = '/groups/new';

export function joinHref(code?: string): string {
  return code ? `/join?${new URLSearchParams({ code }).toString()}` : '/join';
}
