import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { SERVER_HEADERS } from '../../dev/testing/serverReplies';
import { chooseFiles, findButton, findText, openProject, pressButton } from './actions';
import { test as base } from './fixtures';
import { createStaffedProject } from './projects';

export const test = base.extend({
  /** A Pro with a project, a team member and a client, and a way to open Docs on a new phone. */
  site: async ({ createUser, openPhone }, use) => {
    const { project, pro, team: crew, client } = await createStaffedProject(createUser);
    async function openDocs(user = pro, contextOptions = {}) {
      const page = await openPhone(user, contextOptions);
      await openProject(page, project.name, 'Docs');
      return page;
    }
    await use({ pro, crew, client, project, openDocs });
  },
});

export function findSheet(page, title) {
  return page.getByRole('dialog').filter({ has: page.getByRole('heading', { name: title }) });
}

/** Chooses `action` in the menu of the row called `fileName`. */
export async function chooseFileAction(page, fileName, action) {
  await pressButton(page, `Actions for ${fileName}`);
  await pressButton(findSheet(page, fileName), action);
}

/** Picks `files` with the + button, which leaves the details sheet open. */
export async function pickFiles(page, files) {
  await pressButton(page, 'Add files');
  await chooseFiles(page, () => pressButton(page, /Choose files/), files);
}

export async function uploadFiles(page, files) {
  await pickFiles(page, files);
  await pressButton(page, 'Upload');
  await expect(findButton(page, 'Upload')).toHaveCount(0);
}

export async function expectPageCount(page, pageCount) {
  await expect(findText(page, `1 of ${pageCount}`)).toBeVisible();
}

/** Runs `startDownload` and returns the name and the bytes of the file that the browser saves. */
export async function readDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function readContent(user, file) {
  return Buffer.from(await (await user.fetch('GET', `/media/${file.id}/content`)).arrayBuffer());
}

export function uploadVersion(user, file, { name, buffer }) {
  const form = new FormData();
  form.append('file', new Blob([buffer]), name);
  return user.request('POST', `/media/${file.id}/versions`, form);
}

export async function listFileNames(user, project) {
  return (await user.listItems(project, 'media')).map(file => file.fileName);
}

/** Answers the page's requests that match `urlPattern` with an error of `status`. */
export function failRequests(page, urlPattern, status) {
  const userMessage = 'Something went wrong. Please try again.';
  const json = { error: { code: 'injected', message: `Injected status ${status}`, userMessage } };
  return page.route(urlPattern, route => route.fulfill({ headers: SERVER_HEADERS, status, json }));
}
