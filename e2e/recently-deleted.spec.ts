import { findText, openTab, pressButton } from './support/actions';
import { chooseFileAction, expectPageCount, findSheet, test } from './support/documents';
import { createPdf } from './support/files';
import { expect } from './support/fixtures';

test('a deleted document is restored and opens again', async ({ site }) => {
  await site.pro.uploadFile(site.project, await createPdf('plan.pdf'));
  const page = await site.openDocs();
  await findText(page, 'plan.pdf').click();
  await expectPageCount(page, 1);
  await pressButton(page, 'Back');
  await chooseFileAction(page, 'plan.pdf', 'Delete');
  await pressButton(findSheet(page, 'Delete “plan.pdf”?'), 'Delete');
  await expect(findText(page, 'No documents yet')).toBeVisible();

  await pressButton(page, 'Recently deleted');
  await pressButton(page, 'Restore plan.pdf');
  await expect(findText(page, 'Nothing to restore')).toBeVisible();
  await pressButton(page, 'Back');
  await findText(page, 'plan.pdf').click();

  await expectPageCount(page, 1);
});

test('a restored post returns to Posts', async ({ site: { pro, project, openDocs } }) => {
  const post = await pro.createPost(project, { text: 'Drywall arrives at 8.' });
  await pro.request('DELETE', `/posts/${post.id}`);
  const page = await openDocs();

  await pressButton(page, 'Recently deleted');
  await pressButton(page, 'Restore Drywall arrives at 8.');
  await expect(findText(page, 'Restored to Posts')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Posts');

  await expect(findText(page, 'Drywall arrives at 8.')).toBeVisible();
});
