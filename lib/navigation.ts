import { router } from 'expo-router';

export const NOT_SAVED_HREF = '/not-saved';

/** The address of a group's screen, such as `groupHref(id, 'notes/edit', { id: noteId })`. */
export function groupHref(groupId: string, path = '', query: Record<string, string> = {}): string {
  const search = new URLSearchParams(query).toString();
  return `/groups/${groupId}${path && `/${path}`}${search && `?${search}`}`;
}

/** After a deep link or a reload there is nothing behind the screen, so it leads to its parent. */
export function goBack(parentHref: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}
