export type ItemCollection = 'posts' | 'tasks' | 'files' | 'updates';

export type AppLink =
  | { type: 'invite'; token: string }
  | { type: 'resetPassword'; token: string }
  | { type: 'project'; projectId: string }
  | { type: 'item'; projectId: string; collection: ItemCollection; itemId: string };

const APP_SCHEME = 'kingpost://';
const TOKEN_PATH_PATTERN = /^(invite|reset-password)\/([\w-]{1,200})$/;
const PROJECT_PATH_PATTERN =
  /^(?:open\/)?projects\/([\da-f-]{36})(?:\/(posts|tasks|files|updates)\/([\da-f-]{36}))?$/;

/** Parses a `kingpost://` link or a link to `serverUrl`. Returns undefined for any other URL. */
export function parseAppLink(url: string, serverUrl: string): AppLink | undefined {
  const prefix = [APP_SCHEME, `${serverUrl.replace(/\/+$/, '')}/`].find(candidate =>
    url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  if (!prefix) return undefined;
  const path = url.slice(prefix.length).replace(/\/*([?#].*)?$/, '');

  const [, action, token] = TOKEN_PATH_PATTERN.exec(path) ?? [];
  if (token) return { type: action === 'invite' ? 'invite' : 'resetPassword', token };

  const [, projectId, collection, itemId] = PROJECT_PATH_PATTERN.exec(path) ?? [];
  if (!projectId) return undefined;
  return itemId
    ? { type: 'item', projectId, collection: collection as ItemCollection, itemId }
    : { type: 'project', projectId };
}
