import { router } from 'expo-router';

export const NOT_SAVED_HREF = '/not-saved';

export function withQuery(path: string, query: Record<string, string>): string {
  const search = new URLSearchParams(query).toString();
  return search ? `${path}?${search}` : path;
}

/** The address of a group's screen, such as `groupHref(id, 'notes/edit', { id: noteId })`. */
export function groupHref(groupId: string, path = '', query: Record<string, string> = {}): string {
  return withQuery(`/groups/${groupId}${path && `/${path}`}`, query);
}

/** After a deep link or a reload there is nothing behind the screen, so it leads to its parent. */
export function goBack(parentHref: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}
