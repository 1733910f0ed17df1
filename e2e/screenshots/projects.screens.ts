import { openProject } from '../support/actions';
import { captureScreen, demoUsers, test } from './capture';

test('projects', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await captureScreen(page, 'projects');
  await openProject(page, 'Oak St Remodel');
  await captureScreen(page, 'project');
});
