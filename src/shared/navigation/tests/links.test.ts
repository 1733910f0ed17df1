import { parseAppLink } from '../appLinks';
import { IncomingLinks } from '../incomingLinks';

const SERVER_URL = 'https://kingpost.example';
const projectId = '11111111-1111-4111-8111-111111111111';
const itemId = '22222222-2222-4222-8222-222222222222';
const inviteLink = { type: 'invite', token: 'a-B_1' };

test.each([
  ['kingpost://invite/a-B_1', inviteLink],
  [`${SERVER_URL}/invite/a-B_1/?utm_source=mail`, inviteLink],
  [`${SERVER_URL}/reset-password/abc`, { type: 'resetPassword', token: 'abc' }],
  [`kingpost://projects/${projectId}`, { type: 'project', projectId }],
  [
    `kingpost://projects/${projectId}/posts/${itemId}`,
    { type: 'item', projectId, collection: 'posts', itemId },
  ],
  [
    `${SERVER_URL}/open/projects/${projectId}/files/${itemId}`,
    { type: 'item', projectId, collection: 'files', itemId },
  ],
])('parseAppLink parses %s', (url, expectedLink) => {
  expect(parseAppLink(url, SERVER_URL)).toEqual(expectedLink);
});

test.each([
  'https://other.example/invite/abc',
  'https://kingpost.example.other.example/invite/abc',
  'kingpost://invite/',
  'kingpost://projects/../invite',
  `kingpost://projects/${projectId}/members/${itemId}`,
])('parseAppLink ignores %s', url => {
  expect(parseAppLink(url, SERVER_URL)).toBeUndefined();
});

/** Starts an app process on `values`, which stand for the phone's storage. */
async function startProcess(values, initialUrl = null) {
  let listener;
  const incomingLinks = new IncomingLinks({
    serverUrl: SERVER_URL,
    storage: {
      getMany: async () => values,
      setMany: async entries => void Object.assign(values, entries),
      removeMany: async keys => keys.forEach(key => delete values[key]),
    },
    links: { getInitialUrl: async () => initialUrl, subscribe: value => (listener = value) },
  });
  await incomingLinks.start();
  return { incomingLinks, openUrl: listener, getState: incomingLinks.store.getState };
}

test('a pending link survives a restart', async () => {
  const values = {};
  await startProcess(values, 'kingpost://invite/a-B_1');
  expect((await startProcess(values)).getState().pendingLink).toEqual(inviteLink);
});

test('a cleared invite does not return after a restart', async () => {
  const values = {};
  (await startProcess(values, 'kingpost://invite/a-B_1')).incomingLinks.clearInvite('a-B_1');
  expect((await startProcess(values)).getState().pendingLink).toBeUndefined();
});

test('the launch link replaces a stored link', async () => {
  const values = {};
  await startProcess(values, 'kingpost://invite/older');
  const { getState } = await startProcess(values, 'kingpost://invite/a-B_1');
  expect(getState().pendingLink).toEqual(inviteLink);
});

test('a reset link is not stored and does not replace a pending invite', async () => {
  const values = {};
  const { openUrl, getState } = await startProcess(values, 'kingpost://invite/a-B_1');
  openUrl('kingpost://reset-password/secret');
  expect(getState()).toEqual({ pendingLink: inviteLink, resetToken: 'secret' });
  expect(JSON.stringify(values)).not.toContain('secret');
});
