import { ApiUser } from '../../dev/testing/apiUser';
import { fillField, openProject, openTab, pressButton, pressRow } from '../support/actions';
import { createContact, createJobUrl, findLink } from '../support/contacts';
import { createInvite } from '../support/invites';
import { findTaskRow, openTaskList } from '../support/tasks';
import { captureScreen, demoUsers, expect, test } from './capture';
import { captureWhenVisible } from './captureWhenVisible';

test('the job page', async ({ stack, page }) => {
  const dana = await ApiUser.signIn(
    stack.server.url,
    demoUsers.dana.email,
    demoUsers.dana.password,
  );
  const { items: projects } = await dana.request('GET', '/projects');
  const project = projects.find(({ name }) => name === 'Oak St Remodel');
  const contacts = await dana.listItems(project, 'contacts');
  const findContact = name => contacts.find(contact => contact.name === name);
  // The demo's pins follow its plan's sheets, which are made in the background.
  await expect
    .poll(() => dana.listItems(project, 'tasks'), { timeout: 60_000 })
    .toContainEqual(
      expect.objectContaining({ title: 'Seal the shower grout', pin: expect.anything() }),
    );
  const url = await createJobUrl(dana, findContact('Sam Okafor'));
  await page.goto(url);
  await captureScreen(page, 'job-page');
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'job-page-end');
  await findLink(page, 'Can’t make it').click();
  await captureWhenVisible(page, /When could you come instead/, 'job-decline');
  await findLink(page, 'Your work').click();
  await findLink(page, 'Done, add a photo').last().click();
  await captureWhenVisible(page, /Photos of the finished work/, 'job-completion');
  await page.goto(`${url}/e-mails`);
  await captureScreen(page, 'job-stop-mail');
  await page.goto(await createJobUrl(dana, findContact('Rosa Delgado')));
  await captureScreen(page, 'job-page-declined');
  await page.goto(`${url}-ended`);
  await captureScreen(page, 'job-ended');
});

test('the job page of a finished job', async ({ createUser, page }) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  const sam = await createContact(pro, project);
  await pro.createTask(project, {
    title: 'Set backsplash tile',
    assigneeId: sam.id,
    status: 'done',
  });
  await page.goto(`${await createJobUrl(pro, sam)}?result=completed`);
  await captureScreen(page, 'job-page-done');
});

test('trades as a Pro', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Oak St Remodel', 'People');
  await captureWhenVisible(page, /Lockbox/, 'people-site-notes');
  await pressButton(page, 'Edit site notes');
  await captureWhenVisible(page, /Only Pros and the team/, 'people-site-notes-editor');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Add a trade' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'people-trades');
  await pressButton(page, /^Sam Okafor/);
  await captureWhenVisible(page, 'Turn off job link', 'people-contact');
  await page.keyboard.press('Escape');

  await openTab(page, 'Tasks');
  await captureWhenVisible(page, 'Dates moved for Sam', 'tasks-move-text-notice');
  await pressButton(page, 'Text them');
  await captureWhenVisible(page, /the schedule moved/, 'tasks-move-text');
});

test('adding a trade from another project', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Harbor Lane Addition', 'People');
  await pressRow(page, 'Add a trade');
  await captureWhenVisible(page, 'Tile on Oak St Remodel', 'contact-form');
  await fillField(page, 'Phone (optional)', 'ask Dana');
  await pressButton(page, 'Add to project');
  await captureWhenVisible(page, 'Enter a name.', 'contact-form-errors');
});

test('answers to dates', async ({ createUser, openPhone }) => {
  const [pro, crew] = [await createUser('Dana Reyes'), await createUser('Marco Ortiz')];
  const project = await pro.createProject();
  const invite = await createInvite(pro, project, crew.email, 'team');
  const fields = { assigneeId: invite.id, startDate: '2030-03-04', dueDate: '2030-03-06' };
  const task = await pro.createTask(project, { title: 'Set cabinets', ...fields });
  await pro.request('PATCH', `/tasks/${task.id}`, { dueDate: '2030-03-08' });
  const page = await openPhone(crew);
  await captureWhenVisible(page, 'Join', 'projects-received-invite');
  await pressButton(page, 'Join');
  await page.getByRole('tab', { name: 'Tasks', exact: true }).click();
  await findTaskRow(page, 'Set cabinets').click();
  await captureWhenVisible(page, 'Confirm', 'task-confirm');
  await pressButton(page, 'Can’t make it');
  await fillField(page, 'When could you do it instead?', 'I could start on Thursday.');
  await captureScreen(page, 'task-decline');
  await pressButton(page.getByRole('dialog'), 'Send');
  await captureWhenVisible(page, 'You can’t make it', 'task-declined');
});

test('assigning a contact', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  await createContact(pro, project);
  await createInvite(pro, project, 'lena.torres@example.com', 'team');
  const page = await openTaskList(openPhone, pro, project);
  await pressButton(page, 'New task');
  await pressButton(page, /^Assignee,/);
  await captureWhenVisible(page, 'Add a trade', 'task-assignee-picker');
  await pressRow(page, 'Sam Okafor');
  await captureWhenVisible(page, /will see this task/, 'task-editor-contact');
});
