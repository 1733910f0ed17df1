import { chooseFiles, fillField, findText, pressButton } from '../support/actions';
import { choosePostAction, createPhotos, openCompose, openFeed, openPost } from '../support/posts';
import { createStaffedProject } from '../support/projects';
import { chooseAudience, createSelection, findTaskRow, openTaskList } from '../support/tasks';
import { captureScreen, expect, test } from './capture';

test('audience in view', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  const page = await openCompose(openPhone, pro, project);
  await chooseFiles(page, () => pressButton(page, 'Library'), createPhotos(4));
  await chooseAudience(page, 'Team only');
  await expect(findText(page, 'Hidden from Priya Shah').first()).toBeInViewport();
  await captureScreen(page, 'compose-team-only');
});

test('widened audience', async ({ createUser, openPhone }) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const { id } = await team.createPost(project, { text: 'Tile bid is in', visibility: 'team' });
  const page = await openFeed(openPhone, team, project);
  await openPost(page, 'Tile bid is in');
  await fillField(page, 'Comment', 'We can go 8% lower if she pushes back.');
  await choosePostAction(page, 'Edit post');
  await pro.request('PATCH', `/posts/${id}`, { visibility: 'everyone' });
  await expect(findText(page, 'Hide again')).toBeVisible();
  await captureScreen(page, 'post-editor-widened');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'comment-widened');
  await pressButton(page, 'Send comment');
  await captureScreen(page, 'comment-widened-confirmation');
});

test('team-only file', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  const bid = { name: 'Tile bid.txt', mimeType: 'text/plain', buffer: Buffer.from('$8,400') };
  const file = await pro.uploadFile(project, bid, { visibility: 'team' });
  await pro.createPost(project, { text: 'Tile bid is in', mediaIds: [file.id] });
  const page = await openFeed(openPhone, pro, project);
  await openPost(page, 'Tile bid is in');
  await choosePostAction(page, 'Edit post');
  await fillField(page, 'Post text', '');
  await expect(findText(page, /a client would see nothing here/)).toBeVisible();
  await captureScreen(page, 'post-editor-team-only-file');
});

test('decision record', async ({ createUser, openPhone }) => {
  const { project, pro, team, client } = await createStaffedProject(createUser);
  const { id, title, options } = await createSelection(pro, project, client);
  const taskPath = `/tasks/${id}`;
  const roomId = project.rooms[0].id;
  await pro.request('PATCH', taskPath, { notes: 'Island only, 3 cm, eased edge.', roomId });
  const performedAt = new Date(Date.now() - 3 * 24 * 3_600_000).toISOString();
  await client.request('POST', `${taskPath}/decisions`, { optionId: options[0].id, performedAt });
  const page = await openTaskList(openPhone, pro, project);
  await findTaskRow(page, title).click();
  await captureScreen(page, 'selection-received-later');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'selection-editor-locked');
  await pressButton(page, 'Cancel');
  await team.request('PATCH', taskPath, { status: 'open', notes: 'Island and perimeter.' });
  await findText(page, /^Reopened by/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'selection-reopened');
});
