import {
  chooseOption,
  fillField,
  findCheckbox,
  findText,
  openProject,
  openTab,
  pressButton,
} from '../support/actions';
import { goOffline, stallRequests } from '../support/network';
import { captureScreen, demoUsers, expect, test } from './capture';

async function saveReport(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share PDF'),
  ]);
  await download.saveAs(`build/screenshots/${name}.pdf`);
}

test('search', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Oak St Remodel');
  await pressButton(page, 'Search');
  await captureScreen(page, 'search-start');
  await fillField(page, 'Search', 'kitchen');
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await captureScreen(page, 'search-results');
  await fillField(page, 'Search', 'e');
  await pressButton(page, /^Show all \d+ posts/);
  await captureScreen(page, 'search-expanded');
  await fillField(page, 'Search', 'chimney');
  await expect(findText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'search-no-matches');
});

test('reports', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Oak St Remodel', 'Tasks');
  await pressButton(page, /report/i);
  await captureScreen(page, 'report');
  await saveReport(page, 'task-list');
  await openTab(page, 'Punch list');
  await saveReport(page, 'punch-list');
  await openTab(page, 'Selections');
  await saveReport(page, 'selections');

  await pressButton(page, 'Back');
  await findCheckbox(page, 'Mine').click();
  await pressButton(page, /report/i);
  await chooseOption(page, 'Include');
  await goOffline(page);
  await pressButton(page, 'Share PDF');
  await expect(findText(page, /needs a connection/)).toBeVisible();
  await captureScreen(page, 'report-filtered-offline');
});

test('a report with unsent work', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  for (const [title, visibility] of [
    ['Caulk the tub', 'everyone'],
    ['Back-charge the painter', 'team'],
  ]) {
    await pro.request('POST', `/projects/${project.id}/tasks`, {
      type: 'punch',
      title,
      visibility,
    });
  }
  const page = await openPhone(pro);
  await openProject(page, project.name, 'Tasks');
  await findCheckbox(page, 'Caulk the tub').waitFor();
  await goOffline(page);
  await findCheckbox(page, 'Caulk the tub').click();
  await pressButton(page, 'Close camera');
  await pressButton(page, 'Done without a photo');
  await expect(findText(page, 'Marked “Caulk the tub” as done')).toBeVisible();
  await pressButton(page, /report/i);
  await openTab(page, 'Punch list');
  await expect(findText(page, /would be left out: “Caulk the tub”/)).toBeVisible();
  await expect(findText(page, /^Leaves out 1 team-only item\./)).toBeVisible();
  await captureScreen(page, 'report-unsent');
});

test('export', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Oak St Remodel');
  await pressButton(page, 'Settings');
  await pressButton(page, /Export project/);
  await captureScreen(page, 'export');
  const endStall = await stallRequests(page);
  await pressButton(page, 'Export as ZIP');
  await captureScreen(page, 'export-running');
  await pressButton(page, 'Cancel');
  await goOffline(page);
  await endStall();
  await pressButton(page, 'Export as ZIP');
  await expect(findText(page, /needs a connection/)).toBeVisible();
  await captureScreen(page, 'export-offline');
});
