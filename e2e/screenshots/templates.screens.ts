import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
} from '../support/actions';
import { captureScreen, expect, test } from './capture';

test('template, next steps and pasted list', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  await pro.createProject();
  const page = await openPhone(pro);
  await pressButton(page, 'New project');
  await fillField(page, 'Project name', 'Maple Ave Kitchen');
  await chooseOption(page, 'Kitchen');
  await captureScreen(page, 'project-new-template');
  await pressButton(page, 'Create');
  await expect(findText(page, 'Who does the work')).toBeVisible();
  await captureScreen(page, 'template');
  await pressButton(page, 'Add 35 tasks');
  await openTab(page, 'Posts');
  await expect(findButton(page, 'Plan the work Done')).toBeVisible();
  await captureScreen(page, 'project-next-steps');
  await openTab(page, /^Tasks/);
  await pressButton(page, 'New task');
  await captureScreen(page, 'task-new-several');
  await pressButton(page, 'Add several');
  await pressButton(page, /^Paste a list/);
  await fillField(
    page,
    'Your list',
    '1. Move the fridge to the garage\n2. Order the dumpster\n\n- [ ] Label the panel',
  );
  await captureScreen(page, 'tasks-paste');
});
