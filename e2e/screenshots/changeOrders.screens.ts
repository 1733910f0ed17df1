import {
  chooseFiles,
  fillField,
  findText,
  openProject,
  openTab,
  pressButton,
} from '../support/actions';
import { createPhoto } from '../support/files';
import { createStaffedProject } from '../support/projects';
import { captureScreen, demoUsers, expect, test } from './capture';

async function saveDownload(page, buttonName, fileName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  await download.saveAs(`build/screenshots/${fileName}`);
}

test("a client's change order", async ({ openPhone }) => {
  const page = await openPhone(demoUsers.priya);
  await openProject(page, 'Oak St Remodel', 'Tasks');
  await pressButton(page, 'Change orders');
  await pressButton(page, /Pot filler/);
  await fillField(page, 'Type your name to sign', 'Priya Shah');
  await captureScreen(page, 'change-order-offer');
  await pressButton(page, 'Decline');
  await captureScreen(page, 'change-order-decline');
});

test("a Pro's change orders", async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Oak St Remodel', 'Tasks');
  await pressButton(page, 'Change orders');
  await captureScreen(page, 'change-orders');
  await pressButton(page, /Under-cabinet lighting/);
  await captureScreen(page, 'change-order-approved');
  await pressButton(page, 'Back');
  await pressButton(page, 'Report');
  await saveDownload(page, 'Share PDF', 'change-orders.pdf');
});

test('writing a change order', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  const page = await openPhone(pro);
  await openProject(page, project.name);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Change orders/);
  await captureScreen(page, 'change-orders-empty');
  await pressButton(page, 'Write a change order');
  await fillField(page, 'Title', 'Pot filler over the range');
  await fillField(page, 'Price', '1.450');
  await fillField(page, 'Working days added', '2');
  await expect(findText(page, 'Which amount do you mean?')).toBeVisible();
  await captureScreen(page, 'change-order-editor');
  await pressButton(page, '+$1,450.00');
  await pressButton(page, 'Save');
  await pressButton(page, /Pot filler/);
  await pressButton(page, 'Record an answer given in person');
  await captureScreen(page, 'change-order-in-person');
});

test('close-out', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Oak St Remodel');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Archive project/);
  await expect(findText(page, /still open$/)).toBeVisible();
  await captureScreen(page, 'archive-open-items');
  await pressButton(page, /^Client packet/);
  await captureScreen(page, 'client-packet');
  await saveDownload(page, 'Share the packet', 'client-packet.zip');
});

test('company', async ({ createUser, openPhone }) => {
  const page = await openPhone(await createUser('Dana Reyes'));
  await openTab(page, 'Account');
  await pressButton(page, /^Company/);
  await fillField(page, 'Company name', 'Reyes Builders');
  await chooseFiles(page, () => pressButton(page, 'Choose a logo'), [
    createPhoto('house-exterior'),
  ]);
  await expect(page.getByRole('img', { name: 'Your logo' }).first()).toBeVisible();
  await captureScreen(page, 'company');
});
