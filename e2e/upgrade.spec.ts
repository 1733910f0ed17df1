import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { ApiUser } from '../dev/testing/apiUser';
import { findField, findText, openProject, pressButton } from './support/actions';
import { choosePostAction, openPost } from './support/posts';
import { startStack } from './support/stack';
import { openTaskEditor } from './support/tasks';

const FIXTURE_DIRECTORY = 'server/src/tests/fixtures/1.0.0';
const readFixture = name => JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${name}`, 'utf8'));
const record = readFixture('record.json');
const project = { id: record.projectId, name: 'Oak St Remodel' };

/** Runs in the page, and fills the preview's two IndexedDB stores. */
async function writeStorage({ entries, files }) {
  async function putValues(databaseName, storeName, values) {
    const request = globalThis.indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(storeName);
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction(storeName, 'readwrite');
    for (const [key, value] of values) transaction.objectStore(storeName).put(value, key);
    await new Promise(resolve => (transaction.oncomplete = resolve));
  }
  const blobs = [];
  for (const [filePath, dataUrl] of Object.entries(files))
    blobs.push([filePath, await (await fetch(dataUrl)).blob()]);
  await putValues('kingpost-storage', 'entries', Object.entries(entries));
  await putValues('kingpost-files', 'files', blobs);
}

let dataDirectory, stack, pro;

test.beforeAll(async () => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'kingpost-upgrade-'));
  cpSync(`${FIXTURE_DIRECTORY}/data`, dataDirectory, { recursive: true });
  stack = await startStack({ DATA_DIRECTORY: dataDirectory });
  pro = await ApiUser.signIn(stack.server.url, 'dana@example.com');
});

test.afterAll(async () => {
  await stack.stop();
  rmSync(dataDirectory, { recursive: true, force: true });
});

// The fixture's own session would expire, so the phone gets a current refresh token.
test.beforeEach(async ({ page }) => {
  const { entries, files } = readFixture('phone.json');
  const secret = JSON.stringify({ activeToken: pro.session.refreshToken, retiredTokens: [] });
  await page.goto(new URL('/invite/unknown', stack.appUrl).href);
  await page.evaluate(writeStorage, { entries: { ...entries, 'keychain/secret': secret }, files });
  await page.goto(stack.appUrl);
});

// The server's pages forbid `fetch` of a data URL.
test.use({ bypassCSP: true });

test('an outbox of 1.0.0 is sent whole', async ({ page }) => {
  await openProject(page, project.name);
  const readProject = async () => ({
    posts: await pro.listItems(project, 'posts'),
    tasks: await pro.listItems(project, 'tasks'),
    comments: await pro.listItems(project, 'comments'),
    media: await pro.listItems(project, 'media'),
  });
  const containRows = (...rows) => expect.arrayContaining(rows.map(expect.objectContaining));
  await expect.poll(readProject).toEqual({
    posts: containRows({ text: 'Shower tile is up.', mediaIds: [expect.any(String)] }),
    tasks: containRows(
      { title: 'Book the inspection' },
      { title: 'Order the brass valve', tags: ['plumbing'] },
      { title: 'Sweep the site', status: 'done' },
      { title: 'Faucet', decisions: containRows({ name: 'Brass' }) },
    ),
    comments: containRows({ text: 'The second quote is lower.' }),
    media: containRows({ fileName: 'Permit.txt' }, { fileName: 'tile.jpg' }),
  });
});

test('a post draft of 1.0.0 opens with its photo', async ({ page }) => {
  await openProject(page, project.name);
  await pressButton(page, 'New post');
  await expect(findField(page, 'Post text')).toHaveValue('Cabinets are set.');
  await expect(findText(page, '1 of 10')).toBeVisible();
});

test('a post edit draft of 1.0.0 opens', async ({ page }) => {
  await openProject(page, project.name);
  await openPost(page, 'Sink is in');
  await choosePostAction(page, 'Edit post');
  await expect(findField(page, 'Post text')).toHaveValue('Sink and tap are in.');
});

test('a comment draft of 1.0.0 opens', async ({ page }) => {
  await openProject(page, project.name);
  await openPost(page, 'The quote came in high');
  await expect(findField(page, 'Comment')).toHaveValue('Half a thought');
});

test('a task draft of 1.0.0 opens and can be saved', async ({ page }) => {
  await openProject(page, project.name, 'Tasks');
  await pressButton(page, 'New task');
  await pressButton(page, 'Save');
  await expect
    .poll(() => pro.listItems(project, 'tasks'))
    .toContainEqual(expect.objectContaining({ title: 'Measure the pantry' }));
});

test('a task edit draft of 1.0.0 opens', async ({ page }) => {
  await openProject(page, project.name, 'Tasks');
  await openTaskEditor(page, 'Patch the drywall');
  await expect(findField(page, 'Notes')).toHaveValue('Behind the range and the fridge');
});
