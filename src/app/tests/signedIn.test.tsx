import { launchApp, WAIT_OPTIONS } from './launchApp';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { Image } from 'react-native';
import { ApiUser } from '../../../dev/testing/apiUser';
import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { ServerProcess } from '../../../dev/testing/serverProcess';
import { keychainSecretStore } from '../../shared/infrastructure/secretStore';
import { SessionManager } from '../../shared/session/sessionManager';
import { TabsScreen } from '../TabsScreen';

/** One blank page of 11 × 17 inches. */
const PLAN_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 1224 792]>> endobj
trailer <</Root 1 0 R>>`;

let user, project, post, task, photo, textFile, sheetAddress;

async function addPlan() {
  const plan = await user.uploadFile(project, { name: 'Plan.pdf', buffer: Buffer.from(PLAN_PDF) });
  for (;;) {
    const { status, items } = await user.request('GET', `/media/${plan.id}/sheets`);
    if (status !== 'pending') return { mediaId: plan.id, sheetId: items[0].id };
    await sleep(200);
  }
}

/** Leaves the session and the cache of an earlier, online run in the phone's storage. */
async function storeSession(serverUrl: string): Promise<void> {
  user = await ApiUser.signUp(serverUrl, 'Dana Reyes');
  project = await user.createProject('Oak St Remodel');
  photo = await user.uploadFile(project, {
    name: 'Wall.png',
    buffer: readFileSync('ios/Kingpost/Images.xcassets/LaunchLogo.imageset/logo.png'),
  });
  post = await user.createPost(project, { text: 'Framing is done', mediaIds: [photo.id] });
  task = await user.createTask(project, { title: 'Order tile' });
  textFile = await user.uploadFile(project, {
    name: 'Notes.txt',
    buffer: Buffer.from('Measurements'),
  });
  sheetAddress = await addPlan();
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
  ['Docs', 'Actions for Notes.txt', 'Rename'],
])('in the %s tab, the button %s opens its screen', async (tabName, buttonName, expectedText) => {
  await openProject();
  await pressControl('tab', tabName);
  await pressControl('button', buttonName);
  expect(await findText(expectedText)).toBeOnTheScreen();
});

async function openRoute(name, params) {
  launchApp();
  await findText('Oak St Remodel');
  const { navigation } = screen.UNSAFE_getByType(TabsScreen).props;
  act(() => navigation.navigate(name, { projectId: project.id, ...params }));
}

test.each([
  ['NewProject', 'Project name', () => ({})],
  ['AddTemplate', 'Who does the work', () => ({})],
  ['PasteTasks', 'Your list', () => ({})],
  ['ProjectSettings', 'Export project', () => ({})],
  ['EditProject', 'Project name', () => ({})],
  ['Labels', 'General', () => ({ kind: 'room' })],
  ['InvitePeople', 'E-mail addresses', () => ({})],
  ['Compose', 'Edit post', () => ({ postId: post.id })],
  ['Gallery', 'Photo', () => ({ mediaIds: [photo.id], initialIndex: 0 })],
  ['TaskEditor', 'Edit task', () => ({ taskId: task.id })],
  ['DocumentViewer', 'Edit a copy', () => ({ mediaId: photo.id })],
  ['DocumentViewer', 'Page 1', () => ({ mediaId: sheetAddress.mediaId })],
  ['Sheet', 'Add a pin', () => sheetAddress],
  ['SheetComparison', 'Compare Page 1', () => sheetAddress],
  ['PinPicker', 'Pin here', () => ({ requestId: '1', pin: null })],
  ['VersionHistory', 'Version history', () => ({ mediaId: textFile.id })],
  ['RecentlyDeleted', 'Recently deleted', () => ({})],
  ['Search', 'Find anything on this job', () => ({})],
  ['Report', 'Share PDF', () => ({ filter: {} })],
  ['Export', 'Export as ZIP', () => ({})],
  ['Camera', 'Starting the camera…', () => ({ requestId: '1', limit: 10 })],
  ['BatchCamera', 'Take as many as you need', () => ({})],
  ['UnsentChanges', 'Unsent changes', () => ({})],
  ['EditName', 'Your name', () => ({})],
  ['ChangePassword', 'New password', () => ({})],
  ['Passkeys', 'Passkeys', () => ({})],
  ['DeleteAccount', 'Delete account', () => ({})],
])('the route %s shows "%s"', async (name, expectedText, getParams) => {
  await openRoute(name, getParams());
  expect(await findText(expectedText)).toBeOnTheScreen();
});

test('the photo editor shows the size of a photo', async () => {
  Image.getSize = async () => ({ width: 320, height: 240 });
  const file = { path: 'photo.jpg', name: 'Photo.jpg', mime: 'image/jpeg', sizeBytes: 1 };
  await openRoute('PhotoEdit', { requestId: '1', file });
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  await screen.findByRole('radio', { name: 'Free' }, WAIT_OPTIONS);

  for (const view of screen.root.findAll(node => node.type === 'View' && node.props.onLayout))
    fireEvent(view, 'layout', { nativeEvent: { layout } });

  expect(await findText('320 × 240')).toBeOnTheScreen();
});

// NativeWind stops updating a component whose effects were cleaned up, as a hidden `Activity` does.
test('a project tab that was hidden still follows the colour scheme', async () => {
  await openProject();
  await pressControl('tab', 'People');
  await pressControl('tab', 'Posts');
  await findText('Framing is done');

  act(() => colorScheme.set('dark'));

  expect(
    screen.UNSAFE_root.find(node => node.type === 'View' && node.props.role === 'article'),
  ).toHaveStyle({ backgroundColor: 'rgba(30, 41, 59, 1)' });
});
