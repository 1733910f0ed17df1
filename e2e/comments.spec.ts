import {
  chooseFiles,
  fillField,
  findButton,
  findField,
  findText,
  openProject,
  pressButton,
} from './support/actions';
import { createPdf, createPhoto } from './support/files';
import { goOffline, goOnline } from './support/network';
import { openUnsentChanges } from './support/outbox';
import { CAMERA_GRANTED, takePhoto } from './support/photos';
import {
  createComment,
  expect,
  findArticle,
  openFeed,
  openPost,
  sendComment,
  test,
} from './support/posts';

async function openThread({ workspace, openPhone }) {
  const post = await workspace.pro.createPost(workspace.project, { text: 'Sink is in.' });
  const page = await openFeed(openPhone, workspace.team, workspace.project);
  await openPost(page, post.text);
  return { page, post, listComments: () => workspace.pro.listItems(workspace.project, 'comments') };
}

test("comments list oldest first, and another member's arrives live", async ({
  workspace,
  openPhone,
}) => {
  const { page, post, listComments } = await openThread({ workspace, openPhone });
  await sendComment(page, 'Which tap?');
  await expect.poll(listComments).toHaveLength(1);
  await createComment(workspace.client, post, 'The brass one.');
  await expect(page.getByRole('article')).toHaveText([/Which tap/, /The brass one/]);
});

test('a sent comment is scrolled into view in a long thread', async ({ workspace, openPhone }) => {
  const { page, post } = await openThread({ workspace, openPhone });
  for (let index = 0; index < 40; index++)
    await createComment(workspace.pro, post, `Note ${index}`);
  await expect(findText(page, 'Comments · 40')).toBeVisible();
  await sendComment(page, 'All read.');
  await expect(findArticle(page, 'All read.')).toBeInViewport({ ratio: 0.9 });
});

test('an offline comment waits, counts in the feed and is sent later', async ({
  workspace,
  openPhone,
}) => {
  const { page, listComments } = await openThread({ workspace, openPhone });
  await expect(findText(page, 'No comments yet.')).toBeVisible();
  await goOffline(page);
  await sendComment(page, 'Which tap?');
  await expect(findArticle(page, 'Which tap?')).toContainText('Waiting to send');
  await pressButton(page, 'Back');
  await expect(findButton(page, 'Open post, 1 comment')).toBeVisible();
  await goOnline(page);
  await expect.poll(listComments).toMatchObject([{ text: 'Which tap?' }]);
});

test('a comment over the limit is refused and keeps its text', async ({ workspace, openPhone }) => {
  const { page } = await openThread({ workspace, openPhone });
  await fillField(page, 'Comment', 'a'.repeat(2001));
  await expect(page.getByRole('alert')).toHaveText('Use 2,000 characters or fewer.');
  await expect(findButton(page, 'Send comment')).toBeDisabled();
  await expect(findField(page, 'Comment')).toHaveValue('a'.repeat(2001));
});

test('a comment carries a mention and a photo', async ({ workspace, openPhone }) => {
  const { page, listComments } = await openThread({ workspace, openPhone });
  await fillField(page, 'Comment', '@Pri');
  await pressButton(page, 'Mention Priya Shah, Client');
  await pressButton(page, 'Attach');
  await chooseFiles(page, () => pressButton(page, 'Library'), [createPhoto()]);
  await expect(findText(page, '1 of 10')).toBeVisible();
  await pressButton(page, 'Send comment');
  await expect(findButton(page, 'Open photo 1 of 1')).toBeVisible();
  await expect
    .poll(listComments)
    .toMatchObject([{ mentionedUserIds: [workspace.client.id], mediaIds: [expect.any(String)] }]);
});

test('editing a comment keeps the text of the next one', async ({ workspace, openPhone }) => {
  const { page, post, listComments } = await openThread({ workspace, openPhone });
  await createComment(workspace.team, post, 'Which tap?');
  await fillField(page, 'Comment', 'And the drain');
  await pressButton(page, 'Actions for the comment by Marco Ortiz');
  await pressButton(page, 'Edit comment');
  await expect(findField(page, 'Comment')).toHaveValue('Which tap?');
  await fillField(page, 'Comment', 'Which faucet?');
  await pressButton(page, 'Save comment');
  await expect.poll(listComments).toMatchObject([{ text: 'Which faucet?' }]);
  await expect(findField(page, 'Comment')).toHaveValue('And the drain');
});

test('the edit of a comment that a Pro deletes is kept in Unsent changes', async ({
  workspace,
  openPhone,
}) => {
  const { page, post } = await openThread({ workspace, openPhone });
  const comment = await createComment(workspace.team, post, 'Which tap?');
  await pressButton(page, 'Actions for the comment by Marco Ortiz');
  await pressButton(page, 'Edit comment');
  await fillField(page, 'Comment', 'Which faucet?');
  await workspace.pro.request('DELETE', `/comments/${comment.id}`);
  await expect(findText(page, 'No comments yet.')).toBeVisible();
  await pressButton(page, 'Save comment');
  await pressButton(page, 'Back');
  await openUnsentChanges(page);
  await expect(findArticle(page, 'Which faucet?')).toContainText('This item was deleted');
});

test('a team member can delete only their own comment', async ({ workspace, openPhone }) => {
  const { page, post, listComments } = await openThread({ workspace, openPhone });
  await createComment(workspace.team, post, 'Which tap?');
  await createComment(workspace.client, post, 'The brass one.');
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(findButton(page, /^Actions for/)).toHaveCount(1);
  await pressButton(page, /^Actions for/);
  await pressButton(page, 'Delete comment');
  await pressButton(page, 'Delete');
  await expect.poll(listComments).toMatchObject([{ text: 'The brass one.' }]);
});

test('a camera photo is sent with the typed comment', async ({ workspace, openPhone }) => {
  const { project, pro, client } = workspace;
  await pro.createPost(project, { text: 'Tile is up.' });
  const page = await openPhone(client, CAMERA_GRANTED);
  await openProject(page, project.name);
  await openPost(page, 'Tile is up.');
  await fillField(page, 'Comment', 'This corner is chipped.');

  await pressButton(page, 'Attach');
  await pressButton(page, 'Camera');
  await takePhoto(page);
  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
  await pressButton(page, 'Send comment');

  await expect
    .poll(() => pro.listItems(project, 'comments'))
    .toMatchObject([{ text: 'This corner is chipped.', mediaIds: [expect.any(String)] }]);
});

test('a new comment omits a document that was deleted meanwhile', async ({
  workspace,
  openPhone,
}) => {
  const plan = await workspace.pro.uploadFile(workspace.project, await createPdf('plan.pdf'));
  const { page, listComments } = await openThread({ workspace, openPhone });
  await fillField(page, 'Comment', 'See the plan.');
  await pressButton(page, 'Attach');
  await pressButton(page, 'From Docs');
  await page.getByRole('checkbox', { name: /plan\.pdf/ }).click();
  await pressButton(page, 'Attach 1');
  await expect(findButton(page, 'Remove plan.pdf')).toBeVisible();
  await workspace.pro.request('DELETE', `/media/${plan.id}`);
  await expect(findText(page, /no longer available/)).toBeVisible();

  await pressButton(page, 'Send comment');

  await expect.poll(listComments).toMatchObject([{ text: 'See the plan.', mediaIds: [] }]);
});

test('a comment in progress names the client who will see it', async ({ workspace, openPhone }) => {
  const { page } = await openThread({ workspace, openPhone });
  await fillField(page, 'Comment', 'The tap leaks.');
  await expect(findText(page, 'Everyone · Including your client, Priya Shah')).toBeVisible();
});
