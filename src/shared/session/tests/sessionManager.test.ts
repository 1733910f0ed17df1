import { waitFor } from '@testing-library/react-native';
import { ApiUser } from '../../../../dev/testing/apiUser';
import { createMemoryServices } from '../../../../dev/testing/memoryServices';
import { createServerResponse } from '../../../../dev/testing/serverReplies';
import { ServerProcess } from '../../../../dev/testing/serverProcess';
import { CancellationError } from '../../api/errors';
import { storagePaths } from '../../sync/keys';
import { SessionManager } from '../sessionManager';

const WAIT_OPTIONS = { timeout: 20_000 };
const sendRealRequest = global.fetch;
const server = new ServerProcess();
const managers = [];

beforeAll(() => server.start(), 120_000);
afterAll(() => server.dispose());
afterEach(() => {
  global.fetch = sendRealRequest;
  for (const manager of managers.splice(0)) manager.store.getState().sync?.stop();
});

async function startManager(services) {
  const manager = new SessionManager(services);
  managers.push(manager);
  await manager.restore();
  return manager;
}

async function setUpPhone() {
  const user = await ApiUser.signUp(server.url, 'Dana Reyes');
  const listeners = new Set();
  const subscribe = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const services = { ...createMemoryServices(server.url), connectivity: { subscribe } };
  const manager = await startManager(services);
  await manager.signIn(user.session);
  const reportConnection = () => [...listeners].forEach(listener => listener(true));
  return { user, services, manager, sync: manager.store.getState().sync, reportConnection };
}

/** Replaces `fetch` for the app. `respond` returns undefined to reach the server. */
function interceptRequests(respond) {
  global.fetch = async (request, options) =>
    respond(request, new URL(request.url ?? request).pathname) ?? sendRealRequest(request, options);
}

function failAllRequests() {
  interceptRequests(() => Promise.reject(new TypeError('Network request failed')));
}

function postRefreshToken(path, { session: { refreshToken } }) {
  return sendRealRequest(server.url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ refreshToken }),
  });
}

function waitForRevocation(user) {
  return waitFor(
    async () => expect((await postRefreshToken('/auth/refresh', user)).status).toBe(401),
    WAIT_OPTIONS,
  );
}

function rejectInitialToken(user, request) {
  const isInitialToken = request.headers.get('Authorization')?.endsWith(user.session.accessToken);
  return isInitialToken ? createServerResponse({}, 401) : undefined;
}

async function storeUnsentWork({ storage, files }, userId) {
  await storage.setMany({
    [`${storagePaths.outbox(userId)}/operation`]: '{}',
    [`${storagePaths.drafts(userId)}/project/post`]: '{}',
  });
  files.files.set(`${storagePaths.uploads(userId)}/photo.jpg`, Buffer.from('photo'));
}

function listStoredPaths({ storage, files }) {
  return [...storage.entries.keys(), ...files.files.keys()];
}

test('a restart without a network resumes the session', async () => {
  const { user, services } = await setUpPhone();
  failAllRequests();
  const restarted = await startManager(services);
  expect(restarted.store.getState()).toMatchObject({ status: 'signedIn', user: { id: user.id } });
});

test('five concurrent 401 replies cause one refresh', async () => {
  const { user, sync } = await setUpPhone();
  let refreshCount = 0;
  interceptRequests((request, path) => {
    if (path === '/auth/refresh') refreshCount++;
    return rejectInitialToken(user, request);
  });

  const replies = await Promise.all(Array.from({ length: 5 }, () => sync.api.GET('/me')));

  expect(replies.map(reply => reply.response.status)).toEqual(Array(5).fill(200));
  expect(refreshCount).toBe(1);
});

test.each([401, 502])("a proxy's %i for a refresh leaves the user signed in", async status => {
  const { user, sync, manager } = await setUpPhone();
  interceptRequests((request, path) =>
    path === '/auth/refresh' ? new Response(null, { status }) : rejectInitialToken(user, request),
  );
  await expect(sync.api.GET('/me')).rejects.toThrow('no Kingpost-Version header');

  interceptRequests(request => rejectInitialToken(user, request));

  expect((await sync.api.GET('/me')).data.id).toBe(user.id);
  expect(manager.store.getState().status).toBe('signedIn');
});

test('a revoked session signs out with a notice that survives a restart', async () => {
  const { user, sync, manager, services } = await setUpPhone();
  await postRefreshToken('/auth/logout', user);
  await expect(sync.api.GET('/me')).rejects.toThrow();
  await waitFor(() => expect(manager.store.getState().status).toBe('signedOut'), WAIT_OPTIONS);

  const restarted = await startManager(services);

  expect(restarted.store.getState()).toEqual({ status: 'signedOut', expiredEmail: user.email });
});

test('sign-out revokes the session and then empties the keychain', async () => {
  const { user, manager, services } = await setUpPhone();
  await manager.signOut();
  await waitForRevocation(user);
  await waitFor(() => expect(services.secrets.secret).toBeNull(), WAIT_OPTIONS);
});

test('an offline sign-out is revoked when the network returns', async () => {
  const { user, manager, reportConnection } = await setUpPhone();
  failAllRequests();
  await manager.signOut();
  expect((await postRefreshToken('/auth/refresh', user)).status).toBe(200);

  global.fetch = sendRealRequest;
  reportConnection();

  await waitForRevocation(user);
});

test('an offline sign-out is revoked after a restart', async () => {
  const { user, manager, services } = await setUpPhone();
  failAllRequests();
  await manager.signOut();
  expect((await postRefreshToken('/auth/refresh', user)).status).toBe(200);

  global.fetch = sendRealRequest;
  await startManager(services);

  await waitForRevocation(user);
});

test('a token that survives a reinstallation is revoked', async () => {
  const { user, sync, services } = await setUpPhone();
  sync.stop();
  await startManager({ ...createMemoryServices(server.url), secrets: services.secrets });
  await waitForRevocation(user);
});

test('an ended session sends no request after the next user signs in', async () => {
  const { user, sync, manager } = await setUpPhone();
  await manager.signIn((await ApiUser.signUp(server.url, 'Sam Lee')).session);
  await waitForRevocation(user);
  await expect(sync.api.GET('/me')).rejects.toThrow(CancellationError);
});

test('an unreadable keychain does not prevent signing out', async () => {
  const { manager, services } = await setUpPhone();
  services.secrets.read = () => Promise.reject(new Error('Decryption failed'));
  await manager.signOut();
  expect(manager.store.getState().status).toBe('signedOut');
});

test('sign-out erases the cache and keeps the unsent work', async () => {
  const { user, sync, manager, services } = await setUpPhone();
  await sync.synchronize();
  await storeUnsentWork(services, user.id);
  await manager.signOut();
  const directories = listStoredPaths(services).map(path => path.split('/')[0]);
  expect(directories.sort()).toEqual(['drafts', 'outbox', 'uploads']);
});

test('account deletion erases everything of the user', async () => {
  const { user, sync, manager, services } = await setUpPhone();
  await sync.synchronize();
  await storeUnsentWork(services, user.id);
  await manager.eraseAccount(user.id);
  expect(listStoredPaths(services)).toEqual([]);
});

test("an unchanged profile does not notify the session's subscribers", async () => {
  const { user, manager } = await setUpPhone();
  const listener = jest.fn();
  manager.store.subscribe(listener);
  await manager.updateUser(await user.request('GET', '/me'));
  expect(listener).not.toHaveBeenCalled();
});

test('a deletion of the account on another phone erases the unsent work', async () => {
  const { user, services, manager, sync } = await setUpPhone();
  await storeUnsentWork(services, user.id);
  await user.request('DELETE', '/me', { password: user.password });

  await sync.api.GET('/me').catch(() => undefined);

  await waitFor(
    () => expect(manager.store.getState()).toEqual({ status: 'signedOut', isAccountDeleted: true }),
    WAIT_OPTIONS,
  );
  expect(listStoredPaths(services)).toEqual([]);
});
