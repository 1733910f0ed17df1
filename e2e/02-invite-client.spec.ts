import {
  fillField,
  findButton,
  findText,
  openProject,
  openTab,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createAddress,
  findProjectHeading,
  signUpFromWelcome,
  waitForMail,
} from './support/invites';

test('check 2: a client signs up from the invite e-mail and sees the project without Settings', async ({
  stack,
  createUser,
  openPhone,
}) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  const email = createAddress('priya');
  const proPage = await openPhone(pro);
  await openProject(proPage, project.name, 'People');
  await expect(findButton(proPage, 'Settings')).toBeVisible();
  await pressButton(proPage, 'Invite people');
  await fillField(proPage, 'E-mail addresses', email);
  await proPage.getByRole('radio', { name: /^Client/ }).click();
  await pressButton(proPage, 'Send');
  await expect(findText(proPage, 'Client · Expires in 7 days')).toBeVisible();

  const [message] = await waitForMail(stack, email);
  const clientPage = await openPhone();
  await clientPage.goto('about:blank');
  await clientPage.setContent(message.html);
  await clientPage.getByRole('link', { name: 'Open the invite' }).click();
  await clientPage.getByRole('link', { name: 'Open in Kingpost' }).click();
  await signUpFromWelcome(clientPage, 'Priya Shah');

  await expect(findProjectHeading(clientPage, project)).toBeVisible();
  await expect(findButton(clientPage, 'Settings')).toHaveCount(0);
  await openTab(clientPage, 'People');
  await expect(findText(clientPage, 'Clients · 1')).toBeVisible();
  await expect(findText(clientPage, 'Priya Shah (you)')).toBeVisible();
  await expect(findButton(clientPage, 'Invite people')).toHaveCount(0);
  await expect(findText(proPage, 'Priya Shah')).toBeVisible();
  await expect(findText(proPage, 'Invited · 1')).toHaveCount(0);
});
