import type { SystemNotifications } from '../../../shared/ports/systemNotifications';
import { addAllUntilNewest, addItem, containsItem, EMPTY_ITEM_SET } from '../domain/itemSet';
import type { InboxItem, InboxPage } from '../domain/types';
import type { LocalState } from './localState';

/** Keeps a long absence from flooding the notification list. The Inbox shows the rest. */
const MAX_ALERTS_PER_FETCH = 20;

/** Shows Inbox items as system notifications, each at most once. */
export class Alerts {
  private isStopped = false;

  constructor(
    private readonly system: SystemNotifications,
    private readonly localState: LocalState,
  ) {}

  /** Updates the system notifications and the badge from a pulled Inbox. The items of a session's first pull never alert. */
  async reconcilePage({ items, unreadCount }: InboxPage): Promise<void> {
    if (!(await this.localState.read()).alertedSet) await this.suppressItems(items);
    if (this.isStopped) return;
    await this.system.dismissAllExcept(items.filter(item => !item.read).map(item => item.id));
    await this.system.setBadgeCount(unreadCount);
  }

  /** Keeps `items` and all older ones from alerting. */
  suppressItems(items: InboxItem[]): Promise<void> {
    return this.localState.update(({ alertedSet = EMPTY_ITEM_SET }) => ({
      alertedSet: addAllUntilNewest(alertedSet, items),
    }));
  }

  /** Shows the newest of `items` that have not alerted yet. */
  async showNewItems(items: InboxItem[]): Promise<void> {
    const newestItems = items.filter(item => item.shouldAlert).slice(0, MAX_ALERTS_PER_FETCH);
    for (const item of newestItems.reverse()) await this.showItem(item);
    await this.suppressItems(items);
  }

  async showItem(item: InboxItem): Promise<void> {
    if (!item.shouldAlert || (await this.system.getPermission()) !== 'granted') return;
    // The record precedes the display, so that neither a crash nor a concurrent call repeats it.
    if (!(await this.recordAlert(item)) || this.isStopped) return;
    const { id, projectId, refType, refId, commentId } = item;
    const target = { id, projectId, refType, refId, ...(commentId && { commentId }) };
    await this.system.display({ title: item.projectName, body: item.text, target });
  }

  /** Removes the user's system notifications and shows no further ones. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.system.dismissAllExcept([]);
    await this.system.setBadgeCount(0);
  }

  /** Resolves false when the item was already recorded. */
  private async recordAlert(item: InboxItem): Promise<boolean> {
    let isNew = false;
    await this.localState.update(({ alertedSet = EMPTY_ITEM_SET }) => {
      isNew = !containsItem(alertedSet, item);
      return { alertedSet: isNew ? addItem(alertedSet, item.id) : alertedSet };
    });
    return isNew;
  }
}
