import { randomUUID } from 'node:crypto';
import { ApiUser } from '../../../../dev/testing/apiUser';
import { createMemoryServices } from '../../../../dev/testing/memoryServices';
import { ServerProcess } from '../../../../dev/testing/serverProcess';
import { getSessionManager } from '../../../shared/session/sessionManager';
import { runBackgroundSync } from '../sync/backgroundSync';

const server = new ServerProcess();
const launchedServices = [];

beforeAll(() => server.start(), 120_000);
afterAll(() => server.dispose());
afterEach(async () => {
  for (const services of launchedServices.splice(0)) await getSessionManager(services).signOut();
});

function createPhone() {
  const systemNotifications = {
    getPermission: async () => 'granted',
    display: jest.fn(),
    dismissAllExcept: jest.fn(),
    setBadgeCount: jest.fn(),
  };
  return { ...createMemoryServices(server.url), systemNotifications };
}

/** Simulates a new process with a new services object over the same storage. */
function launchApp(phone) {
  const services = { ...phone };
  launchedServices.push(services);
  return services;
}

/** Signs in, runs one background fetch and terminates the app. Returns its stopped SyncClient. */
async function signInAndTerminate(phone, user) {
  const services = launchApp(phone);
  await getSessionManager(services).signIn(user.session);
  await runBackgroundSync(services);
  const { sync } = getSessionManager(services).store.getState();
  sync.stop();
  return sync;
}

async function setUpProject() {
  const pro = await ApiUser.signUp(server.url, 'Dana Reyes');
  const crew = await ApiUser.signUp(server.url, 'Marco Ortiz');
  const project = await pro.createProject();
  await pro.addMember(project, crew, 'team');
  return { pro, crew, project, phone: createPhone() };
}

test('a launch without screens shows what arrived while the app was closed', async () => {
  const { pro, crew, project, phone } = await setUpProject();
  await signInAndTerminate(phone, crew);
  const task = await pro.createTask(project, { title: 'Order the valve', assigneeId: crew.id });

  await runBackgroundSync(launchApp(phone));

  expect(phone.systemNotifications.display.mock.calls).toMatchObject([
    [{ body: 'Dana Reyes assigned you Order the valve', target: { refId: task.id } }],
  ]);
});

test('an item that arrives in quiet hours alerts after them', async () => {
  const { pro, crew, project, phone } = await setUpProject();
  await signInAndTerminate(phone, crew);
  const formatTime = offsetMs => new Date(Date.now() + offsetMs).toISOString().slice(11, 16);
  const quietHours = {
    startTime: formatTime(-3_600_000),
    endTime: formatTime(3_600_000),
    timeZone: 'UTC',
  };
  await crew.request('PUT', '/me/quiet-hours', { quietHours });
  await pro.createTask(project, { title: 'Order the valve', assigneeId: crew.id });
  const services = launchApp(phone);

  await runBackgroundSync(services);
  expect(phone.systemNotifications.display).not.toHaveBeenCalled();
  await crew.request('PUT', '/me/quiet-hours', { quietHours: null });
  await runBackgroundSync(services);
  expect(phone.systemNotifications.display).toHaveBeenCalledTimes(1);
});

test('a launch without screens sends the outbox', async () => {
  const { pro, crew, project, phone } = await setUpProject();
  const stoppedSync = await signInAndTerminate(phone, crew);
  await stoppedSync.enqueue({
    type: 'task.create',
    projectId: project.id,
    rowId: randomUUID(),
    body: { title: 'Order the valve' },
  });
  expect(await pro.listItems(project, 'tasks')).toEqual([]);

  await runBackgroundSync(launchApp(phone));

  expect(await pro.listItems(project, 'tasks')).toMatchObject([{ title: 'Order the valve' }]);
});

test('a signed-out phone shows nothing', async () => {
  const phone = createPhone();
  await runBackgroundSync(launchApp(phone));
  expect(phone.systemNotifications.display).not.toHaveBeenCalled();
});
