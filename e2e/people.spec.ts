import {
  fillField,
  findButton,
  findText,
  openProject,
  pressButton,
  pressRow,
} from './support/actions';
import { expect, test as base } from './support/fixtures';
import { createAddress, createInvite, createMailedInvite, waitForMail } from './support/invites';

const test = base.extend({
  pro: async ({ createUser }, use) => use(await createUser('Dana Reyes')),
  crew: async ({ createUser }, use) => use(await createUser('Marco Ortiz')),
  project: async ({ pro, crew }, use) => {
    const project = await pro.createProject();
    await pro.addMember(project, crew, 'team');
    await use(project);
  },
  openPeople: ({ project, openPhone }, use) =>
    use(async user => {
      const page = await openPhone(user);
      await openProject(page, project.name, 'People');
      return page;
    }),
});

const findAddressField = page => page.getByRole('textbox', { name: 'E-mail addresses' });

/** Lists the keys of the preview's IndexedDB stores, which hold the cache and the files. */
function listStorageKeys(page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        keys.push(
          ...(await getResult(database.transaction(store).objectStore(store).getAllKeys())),
        );
    }
    return keys.join('\n');
  });
}

test('pasted addresses and a person from another project are invited together', async ({
  pro,
  createUser,
  openPeople,
}) => {
  await pro.addMember(await pro.createProject('Harbor Lane'), await createUser('Jun Kim'), 'team');
  const page = await openPeople(pro);
  await pressButton(page, 'Invite people');
  await fillField(page, 'E-mail addresses', `Lee, Pat <${createAddress()}>;\n${createAddress()}`);
  await page.getByRole('radio', { name: /^Team/ }).click();
  await page.getByRole('checkbox', { name: 'Jun Kim' }).click();
  await pressButton(page, 'Send 3');
  await expect(findText(page, 'Team · Expires in 7 days')).toHaveCount(3);
});

test('a pasted crew list leaves the invited homeowner a client', async ({
  pro,
  project,
  openPeople,
}) => {
  const { email } = await createInvite(pro, project, createAddress('priya'), 'client');
  const page = await openPeople(pro);
  await pressButton(page, 'Invite people');
  await fillField(page, 'E-mail addresses', `${email}, ${createAddress()}`);
  await page.getByRole('radio', { name: /^Team/ }).click();
  await expect(findText(page, 'Gets a new link and stays a client.')).toBeVisible();
  await pressButton(page, 'Send 2');
  await expect(findText(page, 'Team · Expires in 7 days')).toHaveCount(1);
  await expect(findText(page, 'Client · Expires in 7 days')).toHaveCount(1);
});

test('a refused address stays in the field while the others are invited', async ({
  pro,
  crew,
  openPeople,
}) => {
  const page = await openPeople(pro);
  await pressButton(page, 'Invite people');
  await fillField(page, 'E-mail addresses', `${crew.email}, ${createAddress()}`);
  await pressButton(page, 'Send 2');
  await expect(page.getByRole('alert')).toHaveText(`${crew.email} is already in this project.`);
  await expect(findAddressField(page)).toHaveValue(crew.email);
});

test('a mistyped address is named and nothing is sent', async ({ pro, project, openPeople }) => {
  const page = await openPeople(pro);
  await pressButton(page, 'Invite people');
  await fillField(page, 'E-mail addresses', 'pat@example.com, sam@example');
  await pressButton(page, 'Send');
  await expect(page.getByRole('alert')).toHaveText("“sam@example” isn't an e-mail address.");
  expect((await pro.request('GET', `/projects/${project.id}/invites`)).items).toEqual([]);
});

test('resending sends a second e-mail', async ({ stack, pro, project, openPeople }) => {
  const { email, url } = await createMailedInvite(stack, pro, project, createAddress());
  const page = await openPeople(pro);
  await pressRow(page, email);
  await pressRow(page, 'Resend e-mail');
  expect((await waitForMail(stack, email, 2))[1].text).not.toContain(url);
});

test('a revoked invite leaves the list', async ({ pro, project, openPeople }) => {
  const { email } = await createInvite(pro, project, createAddress());
  const page = await openPeople(pro);
  await pressRow(page, email);
  await pressButton(page, 'Revoke invite');
  await pressButton(page, 'Revoke');
  await expect(findText(page, 'Invite revoked')).toBeVisible();
  await expect(findText(page, 'Invited · 1')).toHaveCount(0);
});

test('Share link hands a working link to the share sheet', async ({ pro, project, openPeople }) => {
  const { email } = await createInvite(pro, project, createAddress());
  const page = await openPeople(pro);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressRow(page, email);
  await pressRow(page, 'Share link');
  await expect(findText(page, 'Link copied')).toBeVisible();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole('heading')).toHaveText('Dana Reyes invited you to Oak St Remodel');
});

test("a role change takes effect on the member's open phone", async ({ pro, crew, openPeople }) => {
  const [proPage, crewPage] = [await openPeople(pro), await openPeople(crew)];
  await pressRow(proPage, 'Marco Ortiz');
  await pressRow(proPage, 'Make a Pro');
  await pressButton(proPage, 'Change role');
  await expect(findButton(crewPage, 'Settings')).toBeVisible();
});

test('the project leaves the phone of a connected member who is removed', async ({
  pro,
  crew,
  project,
  openPeople,
}) => {
  const [proPage, crewPage] = [await openPeople(pro), await openPeople(crew)];
  await expect.poll(() => listStorageKeys(crewPage)).toContain(project.id);
  await pressRow(proPage, 'Marco Ortiz');
  await pressButton(proPage, 'Remove from project');
  await pressButton(proPage, 'Remove');

  await expect(findText(crewPage, "You're no longer in this project")).toBeVisible();
  await expect.poll(() => listStorageKeys(crewPage)).not.toContain(project.id);
  await pressButton(crewPage, 'Back to projects');
  await expect(findButton(crewPage, 'Create your first project')).toBeVisible();
});

test('a team member leaves from the project options', async ({ crew, openPeople }) => {
  const page = await openPeople(crew);
  await pressButton(page, 'Project options');
  await pressButton(page, 'Leave project');
  await pressButton(page, 'Leave');
  await expect(findButton(page, 'Create your first project')).toBeVisible();
});

test('the only Pro is told to promote someone before leaving', async ({ pro, openPeople }) => {
  const page = await openPeople(pro);
  await pressRow(page, 'Dana Reyes (you)');
  await pressButton(page, 'Leave project');
  await expect(findText(page, "You're the only Pro")).toBeVisible();
});
