import { findButton, pressButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { triggerRenderError } from './support/recovery';

test('signing out from the recovery screen erases the data that fails to render', async ({
  createUser,
  openPhone,
}) => {
  const pro = await createUser('Dana Reyes');
  await pro.createProject('Oak St Remodel');
  const page = await openPhone(pro);
  await triggerRenderError(page);

  await pressButton(page, 'Still stuck? Sign out');
  await signIn(page, pro);

  await expect(findButton(page, /Oak St Remodel/)).toBeVisible();
});
