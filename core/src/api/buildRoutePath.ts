import type { RouteDefinition } from './defineRoute.ts';

type UrlValues = Record<string, string | number | boolean | null | undefined>;

/** Returns the path and query string of a call. Null and undefined query values are omitted. */
export function buildRoutePath(
  route: RouteDefinition,
  input: { params?: unknown; query?: unknown } = {},
): string {
  const params = (input.params ?? {}) as UrlValues;
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined || value === null) {
      throw new Error(`params.${name} is missing for ${route.path}`);
    }
    return encodeURIComponent(value);
  });
  const queryString = new URLSearchParams(
    Object.entries((input.query ?? {}) as UrlValues)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, String(value)]),
  ).toString();
  return queryString ? `${path}?${queryString}` : path;
}
