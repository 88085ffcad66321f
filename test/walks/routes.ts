import { featureRouters } from '@/server/routes';
import type { Services } from '@/server/services';

/** Every registered route. One is named like `PUT G/notes/:id`, where `G` stands for a group. */
export function everyRoute(services: Services) {
  return Object.entries(featureRouters(services)).flatMap(([guard, router]) =>
    router.stack.flatMap(({ route }) => {
      if (typeof route?.path !== 'string') throw new Error('Only plain routes can be walked.');
      const path = guard === 'group' ? `G${route.path}` : route.path;
      const methods = new Set(route.stack.map(({ method }) => method.toUpperCase()));
      return [...methods].map((method) => ({ guard, method, path, name: `${method} ${path}` }));
    }),
  );
}

/** A list becomes a repeated part, and an object becomes JSON. */
function appendParts(target, fields) {
  for (const [name, values] of Object.entries(fields ?? {}))
    for (const value of values === undefined ? [] : [values].flat())
      target.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  return target;
}

function bodyOf({ json, form, file, raw }) {
  if (raw) return raw;
  if (json !== undefined) return new Blob([JSON.stringify(json)], { type: 'application/json' });
  if (!form) return undefined;
  const parts = appendParts(new FormData(), form);
  if (file) parts.append('file', new Blob([file]), 'file');
  return parts;
}

/** `request` holds the URL's `id` and `query`, and a `json`, `raw` or `form` and `file` body. */
export async function send(serverUrl: string, { method, path }, { token, groupId }, request) {
  const filled = path.replace(/:\w+/g, request.id).replace(/^G/, `/groups/${groupId}`);
  const query = appendParts(new URLSearchParams(), request.query);
  const response = await fetch(`${serverUrl}/api${filled}?${query}`, {
    method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    body: method === 'GET' ? undefined : bodyOf(request),
  });
  return { status: response.status, text: await response.text() };
}

/** Every field of a request at any depth, as its path and its value. A list's first item will do. */
export function fieldsOf(request) {
  const within = (value, path) =>
    Object.entries(value && typeof value === 'object' ? value : {})
      .slice(0, Array.isArray(value) ? 1 : undefined)
      .flatMap(([key, inner]) => [[[...path, key], inner], ...within(inner, [...path, key])]);
  return ['query', 'json', 'form'].flatMap((part) => within(request[part], [part]));
}

export function withField(holder, [key, ...rest], value) {
  return Object.assign(Array.isArray(holder) ? [...holder] : { ...holder }, {
    [key]: rest.length === 0 ? value : withField(holder[key], rest, value),
  });
}
