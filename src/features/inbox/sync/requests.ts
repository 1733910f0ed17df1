import { v4 as generateUuid } from 'uuid';
import { unwrapReply, type Api } from '../../../shared/api/client';
import { readJson, writeJson, type KeyValueStore } from '../../../shared/ports/keyValueStore';
import type { InboxItem, InboxPage } from '../domain/types';

/** The largest `limit` that GET /notifications accepts. */
const MAX_REQUEST_LIMIT = 500;
/** The token outlives sessions, so that the next user of this phone takes over its registration. */
const DEVICE_TOKEN_KEY = 'device/pushToken';

/** Fetches the newest `itemLimit` items as one page. */
export async function fetchInbox(api: Api, itemLimit: number): Promise<InboxPage> {
  const items: InboxItem[] = [];
  let cursor: string | undefined;
  let page: InboxPage;
  do {
    const query = { cursor, limit: Math.min(itemLimit - items.length, MAX_REQUEST_LIMIT) };
    page = await unwrapReply(api.GET('/notifications', { params: { query } }));
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < itemLimit);
  return { ...page, items };
}

export async function registerDevice(api: Api, storage: KeyValueStore): Promise<void> {
  const storedToken = await readJson<string>(storage, DEVICE_TOKEN_KEY);
  const token = storedToken ?? generateUuid();
  if (!storedToken) await writeJson(storage, DEVICE_TOKEN_KEY, token);
  await unwrapReply(api.PUT('/me/device', { body: { token } }));
}
