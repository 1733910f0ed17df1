import { unwrapReply } from '../../../shared/api/client';
import type { CoreServices, Services } from '../../../shared/ports/services';
import { ReadMarkStore } from '../../../shared/readMarks/readMarkStore';
import type { CachedResource } from '../../../shared/sync/cachedSource';
import type { SyncClient } from '../../../shared/sync/syncClient';
import {
  addAllUntilNewest,
  addItem,
  applyReadSet,
  isEmptySet,
  subtractSet,
} from '../domain/itemSet';
import type { InboxItem, InboxPage } from '../domain/types';
import { Alerts } from './alerts';
import { INITIAL_LOCAL_STATE, type LocalStateValues } from './localState';
import { fetchInbox, registerDevice } from './requests';

const PAGE_SIZE = 50;

export type InboxServices = CoreServices &
  Pick<Services, 'backgroundFetch' | 'systemNotifications'>;

/** The Inbox of one session. The screens and the background fetch share it. */
export class InboxClient {
  readonly resource: CachedResource<InboxPage>;
  readonly localState: ReadMarkStore<LocalStateValues>;
  readonly alerts: Alerts;
  /** While true, a push shows no system notification, because its item appears on screen. */
  private isScreenVisible = false;
  private itemLimit = PAGE_SIZE;
  private isDeviceRegistered = false;
  private isStarted = false;

  constructor(
    private readonly services: InboxServices,
    private readonly sync: SyncClient,
  ) {
    this.resource = sync.cache.getUserResource('inbox', () => fetchInbox(sync.api, this.itemLimit));
    this.localState = new ReadMarkStore(services, sync, {
      name: 'notificationState',
      initialValues: INITIAL_LOCAL_STATE,
      send: values => this.synchronize(values),
      onSessionEnd: () => void this.alerts.stop(),
    });
    this.alerts = new Alerts(services.systemNotifications, this.localState);
  }

  /** Follows the socket until the session ends. Later calls have no effect. */
  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    const { realtime } = this.sync;
    for (const eventName of ['notification:new', 'notification:changed'])
      realtime.subscribe(eventName, () => void this.refresh());
    realtime.subscribe<{ notificationId: string }>(
      'push',
      ({ notificationId }) => void this.handlePush(notificationId),
    );
    this.localState.start();
  }

  /** Sends the read marks and pulls the Inbox. It never rejects. */
  refresh(): Promise<void> {
    return this.localState.flush();
  }

  setScreenVisible(isVisible: boolean): void {
    this.isScreenVisible = isVisible;
    if (isVisible) void this.refresh();
  }

  async loadOlderItems(): Promise<void> {
    const page = await this.readPage();
    if (!page?.nextCursor) return;
    this.itemLimit = page.items.length + PAGE_SIZE;
    await this.refresh();
  }

  /** Resolves once the marks are stored on the phone. They are sent in the background. */
  async markRead(ids: string[]): Promise<void> {
    await this.localState.update(({ readSet }) => ({ readSet: ids.reduce(addItem, readSet) }));
    await this.publishReadMarks();
  }

  /** Marks the notifications about the post, task or file `refId`, including those not pulled yet. */
  async markReadByReference(refId: string): Promise<void> {
    await this.refresh();
    const items = (await this.readItems()).filter(item => item.refId === refId && !item.read);
    if (items.length > 0) await this.markRead(items.map(item => item.id));
  }

  /** Marks what this phone has received, so that an item that arrives meanwhile stays unread. */
  async markAllRead(): Promise<void> {
    const items = await this.readItems();
    await this.localState.update(({ readSet }) => ({ readSet: addAllUntilNewest(readSet, items) }));
    await this.publishReadMarks();
  }

  /** Pulls the Inbox and shows its new items as system notifications, except in quiet hours. */
  async alertNewItems(): Promise<void> {
    await this.refresh();
    const page = await this.readPage();
    if (page && !page.isQuiet) await this.alerts.showNewItems(page.items);
  }

  private async handlePush(notificationId: string): Promise<void> {
    await this.refresh();
    const item = (await this.readItems()).find(({ id }) => id === notificationId);
    if (item && !this.isScreenVisible) await this.alerts.showItem(item);
  }

  private async synchronize({ readSet }: LocalStateValues): Promise<void> {
    const { api } = this.sync;
    const hasReadMarks = !isEmptySet(readSet);
    if (hasReadMarks) await unwrapReply(api.POST('/notifications/read', { body: readSet }));
    await this.resource.pull();
    // The marks stay until the cache reflects them, so that no item turns unread in between.
    if (hasReadMarks)
      await this.localState.update(values => ({ readSet: subtractSet(values.readSet, readSet) }));
    await this.reconcileAlerts();
    if (!this.isDeviceRegistered && !this.localState.isDisposed) {
      await registerDevice(api, this.services.storage);
      this.isDeviceRegistered = true;
    }
  }

  private async publishReadMarks(): Promise<void> {
    void this.refresh();
    await this.reconcileAlerts();
  }

  private async reconcileAlerts(): Promise<void> {
    const page = await this.readPage();
    if (!page) return;
    if (this.isScreenVisible) await this.alerts.suppressItems(page.items);
    await this.alerts.reconcilePage(page);
  }

  private async readPage(): Promise<InboxPage | undefined> {
    const { value } = await this.resource.load();
    return value && applyReadSet(value, (await this.localState.read()).readSet);
  }

  private async readItems(): Promise<InboxItem[]> {
    return (await this.readPage())?.items ?? [];
  }
}

const clients = new WeakMap<SyncClient, InboxClient>();

export function getInboxClient(services: InboxServices, sync: SyncClient): InboxClient {
  const client = clients.get(sync) ?? new InboxClient(services, sync);
  clients.set(sync, client);
  return client;
}
