import { findText, openProject, pressButton } from './support/actions';
import {
  chooseFileAction,
  expectPageCount,
  findSheet,
  listFileNames,
  test,
} from './support/documents';
import { createPdf } from './support/files';
import { expect } from './support/fixtures';

const TARGET_NAME = 'Harbor Lane Addition';

async function chooseTarget({ pro, project, openDocs }, action, fileFields = {}) {
  await pro.uploadFile(project, await createPdf('plan.pdf', { pageCount: 2 }), fileFields);
  const page = await openDocs();
  await chooseFileAction(page, 'plan.pdf', action);
  await page.getByRole('radio', { name: TARGET_NAME }).click();
  return page;
}

async function expectPlanOpensInTarget(page) {
  await pressButton(page, 'Back');
  await openProject(page, TARGET_NAME, 'Docs');
  await findText(page, 'plan.pdf').click();
  await expectPageCount(page, 2);
}

test('check 8: a moved document is gone from A and opens in B', async ({ site }) => {
  await site.pro.createProject(TARGET_NAME);
  const page = await chooseTarget(site, 'Move to project');

  await pressButton(page, 'Move');

  await expect(findText(page, 'No documents yet')).toBeVisible();
  await expectPlanOpensInTarget(page);
});

test('check 8: a copied document is present in both projects', async ({ site }) => {
  const target = await site.pro.createProject(TARGET_NAME);
  const page = await chooseTarget(site, 'Copy to project');

  await pressButton(page, 'Copy');

  await expect.poll(() => listFileNames(site.pro, target)).toEqual(['plan.pdf']);
  await expect(findSheet(page, 'Copy to project')).toHaveCount(0);
  await expect(findText(page, 'plan.pdf')).toBeVisible();
  await expectPlanOpensInTarget(page);
});

test("the sheet names the target's client and presets the file's audience", async ({
  site,
  createUser,
}) => {
  const target = await site.pro.createProject(TARGET_NAME);
  await site.pro.addMember(target, await createUser('Omar Haddad'), 'client');

  const page = await chooseTarget(site, 'Copy to project', { visibility: 'team' });

  await expect(findText(page, 'Hidden from Omar Haddad')).toBeVisible();
});
