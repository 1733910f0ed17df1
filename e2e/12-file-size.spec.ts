import { writeFile } from 'node:fs/promises';
import { findText } from './support/actions';
import { pickFiles, test } from './support/documents';
import { expect } from './support/fixtures';

test('check 12: a file of 60 MB is rejected', async ({ site }, testInfo) => {
  const filePath = testInfo.outputPath('survey.pdf');
  await writeFile(filePath, Buffer.alloc(60 * 1024 * 1024, '%PDF-1.4\n'));
  const page = await site.openDocs();

  await pickFiles(page, [filePath]);

  await expect(findText(page, 'Files must be 50 MB or smaller')).toBeVisible();
  await expect(findText(page, 'No documents yet')).toBeVisible();
});
