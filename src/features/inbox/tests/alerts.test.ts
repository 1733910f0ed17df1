import { MemoryKeyValueStore } from '../../../../dev/testing/memoryServices';
import { StoredState } from '../../../shared/readMarks/storedState';
import { Alerts } from '../sync/alerts';
import { INITIAL_LOCAL_STATE } from '../sync/localState';
import { createItem } from './items';

const existingItem = createItem('a', '2027-03-01T10:00:00.000Z');
const newItem = createItem('b', '2027-03-01T11:00:00.000Z');
const newestItem = createItem('c', '2027-03-01T12:00:00.000Z');

async function setUpAlerts(permission = 'granted') {
  const storage = new MemoryKeyValueStore();
  const displayedIds = [];
  const system = {
    getPermission: async () => permission,
    display: async ({ target }) => void displayedIds.push(target.id),
    dismissAllExcept: jest.fn(),
    setBadgeCount: jest.fn(),
  };
  const createAlerts = () =>
    new Alerts(system, new StoredState(storage, 'state', INITIAL_LOCAL_STATE));
  const alerts = createAlerts();
  await alerts.reconcilePage({ items: [existingItem], unreadCount: 1 });
  return { alerts, createAlerts, system, displayedIds };
}

test('a background fetch shows only what arrived after sign-in, oldest first', async () => {
  const { alerts, displayedIds } = await setUpAlerts();
  await alerts.showNewItems([newestItem, newItem, existingItem]);
  expect(displayedIds).toEqual(['b', 'c']);
});

test('a push and a concurrent background fetch show an item once', async () => {
  const { alerts, displayedIds } = await setUpAlerts();
  await Promise.all([alerts.showItem(newItem), alerts.showNewItems([newItem])]);
  expect(displayedIds).toEqual(['b']);
});

test('an item does not alert again after a restart', async () => {
  const { alerts, createAlerts, displayedIds } = await setUpAlerts();
  await alerts.showItem(newItem);
  await createAlerts().showNewItems([newItem]);
  expect(displayedIds).toEqual(['b']);
});

test('a background fetch shows an item whose push was missed before a later push', async () => {
  const { alerts, displayedIds } = await setUpAlerts();
  await alerts.showItem(newestItem);
  await alerts.showNewItems([newestItem, newItem]);
  expect(displayedIds).toEqual(['c', 'b']);
});

test('the server decides which items alert', async () => {
  const { alerts, displayedIds } = await setUpAlerts();
  await alerts.showNewItems([{ ...newItem, shouldAlert: false }]);
  expect(displayedIds).toEqual([]);
});

test('nothing is shown without permission', async () => {
  const { alerts, displayedIds } = await setUpAlerts('denied');
  await alerts.showItem(newItem);
  expect(displayedIds).toEqual([]);
});

test('only unread items keep their system notification', async () => {
  const { alerts, system } = await setUpAlerts();
  await alerts.reconcilePage({ items: [newestItem, { ...newItem, read: true }], unreadCount: 1 });
  expect(system.dismissAllExcept).toHaveBeenLastCalledWith(['c']);
});

test('an alert in progress at sign-out is not shown', async () => {
  const { alerts, displayedIds } = await setUpAlerts();
  await Promise.all([alerts.showItem(newItem), alerts.stop()]);
  expect(displayedIds).toEqual([]);
});
