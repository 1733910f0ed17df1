import { fillField, findText, pressButton } from './support/actions';
import { chooseFileAction, listFileNames, test } from './support/documents';
import { createPdf } from './support/files';
import { expect } from './support/fixtures';

async function renamePlan({ pro, project, openDocs }, newName) {
  await pro.uploadFile(project, await createPdf('plan.pdf'));
  const page = await openDocs();
  await chooseFileAction(page, 'plan.pdf', 'Rename');
  await fillField(page, 'File name', newName);
  await pressButton(page, 'Save');
  return page;
}

test('check 7: "plan.pdf" renamed to "plan-v2" shows as "plan-v2.pdf"', async ({ site }) => {
  const page = await renamePlan(site, 'plan-v2');

  await expect(findText(page, 'plan-v2.pdf')).toBeVisible();
  await expect.poll(() => listFileNames(site.pro, site.project)).toEqual(['plan-v2.pdf']);
});

test('a name with a slash is refused beside the field and stays typed', async ({ site }) => {
  const page = await renamePlan(site, 'plans/v2');

  await expect(findText(page, "The name can't contain slashes.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'File name' })).toHaveValue('plans/v2');
});
