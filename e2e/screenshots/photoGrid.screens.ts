import { chooseOption, findCheckbox, openProject, openTab, pressButton } from '../support/actions';
import { captureScreen, demoUsers, test } from './capture';

test('photo grid', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Harbor Lane Addition', 'Docs');
  await chooseOption(page, 'Photos');
  await pressButton(page, 'Jump to month');
  await captureScreen(page, 'photos-months');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Select');
  await findCheckbox(page, /^Supply lines/).click();
  await findCheckbox(page, /^Blocking/).click();
  await captureScreen(page, 'photos-selection');
  await pressButton(page, 'Relabel');
  await captureScreen(page, 'photos-relabel');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Stop selecting');

  await pressButton(page, /^Supply lines/);
  await captureScreen(page, 'photo-viewer-caption');
  await pressButton(page, 'Close gallery');

  await openTab(page, 'Posts');
  await pressButton(page, 'New post');
  await pressButton(page, 'From Docs');
  await page.getByRole('dialog').getByRole('tab', { name: 'Photos' }).click();
  await findCheckbox(page, /^Supply lines/).click();
  await captureScreen(page, 'compose-from-docs-photos');
});
