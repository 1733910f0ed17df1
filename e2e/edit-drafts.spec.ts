import { fillField, findField, findText, openProject, pressButton } from './support/actions';
import { choosePostAction, expect, openFeed, openPost, test } from './support/posts';
import { waitForStoredDraft } from './support/storage';
import { loadTask, openTaskEditor, openTaskList } from './support/tasks';

async function openPostEditor(page) {
  await openPost(page, 'Sink is in');
  await choosePostAction(page, 'Edit post');
}

async function startPostEdit({ project, pro }, openPhone) {
  await pro.createPost(project, { text: 'Sink is in.' });
  const page = await openFeed(openPhone, pro, project);
  await openPostEditor(page);
  await fillField(page, 'Post text', 'Sink and tap are in.');
  await waitForStoredDraft(page, 'Sink and tap are in.');
  return page;
}

async function startTaskEdit({ project, pro }, openPhone) {
  const task = await pro.createTask(project, { title: 'Order the valve' });
  const page = await openTaskList(openPhone, pro, project);
  await openTaskEditor(page, task.title);
  await fillField(page, 'Notes', 'Brushed nickel');
  await waitForStoredDraft(page, 'Brushed nickel');
  return { page, task };
}

test('an edit of a post survives a restart', async ({ workspace, openPhone }) => {
  const page = await startPostEdit(workspace, openPhone);
  await page.reload();
  await openProject(page, workspace.project.name);
  await openPostEditor(page);
  await expect(findField(page, 'Post text')).toHaveValue('Sink and tap are in.');
});

test('a discarded edit of a post is not restored', async ({ workspace, openPhone }) => {
  const page = await startPostEdit(workspace, openPhone);
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');
  await choosePostAction(page, 'Edit post');
  await expect(findField(page, 'Post text')).toHaveValue('Sink is in.');
});

test("a restored edit of a task keeps another member's later change", async ({
  workspace,
  openPhone,
}) => {
  const { project, pro, team } = workspace;
  const { page, task } = await startTaskEdit(workspace, openPhone);
  await page.reload();
  await team.request('PATCH', `/tasks/${task.id}`, { title: 'Order two valves' });
  await openProject(page, project.name, 'Tasks');
  await openTaskEditor(page, 'Order two valves');
  await pressButton(page, 'Save');
  await expect
    .poll(() => loadTask(pro, project, 'Order two valves'))
    .toMatchObject({ notes: 'Brushed nickel' });
});

test('saving an edit of a task clears its draft', async ({ workspace, openPhone }) => {
  const { page } = await startTaskEdit(workspace, openPhone);
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit');
  await expect(findField(page, 'Notes')).toHaveValue('Brushed nickel');
  await expect(findText(page, 'Draft restored')).toHaveCount(0);
});
