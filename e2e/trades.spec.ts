import { fillField, findButton, findText, pressButton, pressRow } from './support/actions';
import { createContact, createJobUrl, findLink } from './support/contacts';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { createInvite } from './support/invites';
import { findTaskRow, openTaskList } from './support/tasks';

const DATES = { startDate: '2030-03-04', dueDate: '2030-03-06' };

async function completeWithPhoto(jobPage, title, photoName) {
  await findLink(
    jobPage.getByRole('article').filter({ hasText: title }),
    'Done, add a photo',
  ).click();
  await jobPage.getByLabel('Photos of the finished work').setInputFiles(createPhoto(photoName));
  await pressButton(jobPage, 'Mark as done');
  await expect(jobPage.getByRole('status')).toHaveText('Marked as done. Thank you.');
}

test('without JavaScript, a trade confirms a date and finishes an item, which the Pro sends back and accepts', async ({
  browser,
  createUser,
  openPhone,
}) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  const sam = await createContact(pro, project);
  await pro.createTask(project, { title: 'Set backsplash tile', assigneeId: sam.id, ...DATES });
  await pro.createTask(project, { title: 'Grout haze', type: 'punch', assigneeId: sam.id });
  const proPage = await openTaskList(openPhone, pro, project);
  const jobPage = await browser.newPage({ javaScriptEnabled: false });
  await jobPage.goto(await createJobUrl(pro, sam));

  await pressButton(jobPage, 'Confirm');
  await expect(findText(jobPage, 'Confirmed')).toBeVisible();
  await expect(findText(proPage, 'Confirmed')).toBeVisible();

  await completeWithPhoto(jobPage, 'Grout haze', 'bath-tile');
  await proPage.getByText('Punch', { exact: true }).first().click();
  await pressButton(proPage, 'Check 1 fix');
  await pressButton(proPage, 'Send back');
  await fillField(proPage, 'What still needs fixing?', 'The left corner is still hazy.');
  await pressButton(proPage, 'Send back to Sam');
  await expect(async () => {
    await jobPage.reload();
    await expect(findText(jobPage, /The left corner is still hazy/)).toBeVisible({ timeout: 500 });
  }).toPass();

  await completeWithPhoto(jobPage, 'Grout haze', 'countertop-quartz');
  await pressButton(proPage, 'Check 1 fix');
  await pressButton(proPage, 'Accept');
  await expect
    .poll(async () => (await pro.listItems(project, 'tasks')).find(task => task.type === 'punch'))
    .toMatchObject({ status: 'done', completedBy: sam.id, review: { result: 'accepted' } });
  expect(await pro.listItems(project, 'media')).toMatchObject([
    { uploaderId: sam.id },
    { uploaderId: sam.id },
  ]);
  await jobPage.close();
});

test('a Pro adds a trade while assigning, and sends the job link from People', async ({
  createUser,
  openPhone,
}) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  const page = await openTaskList(openPhone, pro, project, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Set backsplash tile');
  await pressButton(page, /^Assignee,/);
  await pressRow(page, 'Add a trade');
  await fillField(page, 'Name', 'Sam Okafor');
  await pressButton(page, 'Add to project');
  await expect(findButton(page, 'Assignee, Sam Okafor')).toBeVisible();
  await pressButton(page, 'Save');
  await expect.poll(() => pro.listItems(project, 'tasks')).toHaveLength(1);

  await page.getByRole('tab', { name: 'People' }).click();
  await pressRow(page, 'Sam Okafor');
  await pressRow(page, 'Send job link');
  await expect(findText(page, 'Text copied')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  await page.goto(text.split(' ').at(-1));
  await expect(findText(page, 'Set backsplash tile')).toBeVisible();
});

test('a member joins from the invite in the app, and confirms the task that waited', async ({
  createUser,
  openPhone,
}) => {
  const [pro, crew] = [await createUser('Dana Reyes'), await createUser('Marco Ortiz')];
  const project = await pro.createProject();
  const page = await openPhone(crew);
  const invite = await createInvite(pro, project, crew.email, 'team');
  await pro.createTask(project, { title: 'Set cabinets', assigneeId: invite.id, ...DATES });
  await pressButton(page, 'Join');
  await page.getByRole('tab', { name: 'Tasks', exact: true }).click();
  await findTaskRow(page, 'Set cabinets').click();
  await pressButton(page, 'Confirm');
  await expect(findText(page, 'You confirmed')).toBeVisible();
  await expect
    .poll(() => pro.listItems(project, 'tasks'))
    .toMatchObject([{ confirmation: { answer: 'confirmed', answeredBy: crew.id } }]);
});
