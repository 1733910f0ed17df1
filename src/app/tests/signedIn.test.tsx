import { launchApp, WAIT_OPTIONS } from './launchApp';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { ApiUser } from '../../../dev/testing/apiUser';
import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { ServerProcess } from '../../../dev/testing/serverProcess';
import { keychainSecretStore } from '../../shared/infrastructure/secretStore';
import { SessionManager } from '../../shared/session/sessionManager';

/** Leaves the session and the cache of an earlier, online run in the phone's storage. */
async function storeSession(serverUrl: string): Promise<void> {
  const user = await ApiUser.signUp(serverUrl, 'Dana Reyes');
  const project = await user.createProject('Oak St Remodel');
  await user.createPost(project, { text: 'Framing is done' });
  await user.createTask(project, { title: 'Order tile' });
  await user.uploadFile(project, { name: 'Notes.txt', buffer: Buffer.from('Measurements') });
  const manager = new SessionManager({
    ...createMemoryServices(serverUrl),
    storage: createAsyncStorage('kingpost'),
    secrets: keychainSecretStore,
  });
  await manager.signIn(user.session);
  const { sync } = manager.store.getState();
  await sync.synchronize();
  await sync.puller.pullProject(project.id);
  sync.stop();
  sync.queryClient.clear();
}

beforeAll(async () => {
  const server = new ServerProcess();
  try {
    await storeSession((await server.start()).url);
  } finally {
    await server.dispose();
  }
}, 120_000);

const findText = text => screen.findByText(text, {}, WAIT_OPTIONS);

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }, WAIT_OPTIONS));
}

async function openProject() {
  launchApp();
  fireEvent.press(await findText('Oak St Remodel'));
}

test('a launch without a network lists the stored projects', async () => {
  launchApp();
  expect(await findText('Oak St Remodel')).toBeOnTheScreen();
});

test.each([
  ['My tasks', 'Nothing assigned to you'],
  ['Inbox', 'Not on this phone yet'],
  ['Account', 'Sign out'],
])('the %s tab renders', async (tabName, expectedText) => {
  launchApp();
  fireEvent.press(await findText(tabName));
  expect(await findText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Posts', 'Framing is done'],
  ['Tasks', 'Order tile'],
  ['Docs', 'Notes.txt'],
  ['People', 'Dana Reyes (you)'],
])("a project's %s tab shows its stored rows", async (tabName, expectedText) => {
  await openProject();
  await pressControl('tab', tabName);
  expect(await findText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Posts', /^Open post/, 'No comments yet.'],
  ['Posts', 'New post', 'Everyone can see this'],
  ['Posts', 'Filter', 'Filter posts'],
  ['Tasks', /^Order tile/, 'Mark as done'],
  ['Tasks', 'New task', 'Due date'],
])('in the %s tab, the button %s opens its screen', async (tabName, buttonName, expectedText) => {
  await openProject();
  await pressControl('tab', tabName);
  await pressControl('button', buttonName);
  expect(await findText(expectedText)).toBeOnTheScreen();
});
