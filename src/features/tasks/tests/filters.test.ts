import { createTaskFilters, selectSummaryTasks } from '../domain/filters';
import { createProject, createTask } from './fixtures';

test('a progress summary counts the done punch items while the list shows only open ones', () => {
  const punchItems = ['open', 'done'].map(status => createTask({ type: 'punch', status }));
  const tasks = [...punchItems, createTask()];
  const fields = createTaskFilters(createProject(), tasks);
  expect(selectSummaryTasks(tasks, fields, { type: ['punch'], status: ['open'] })).toEqual(
    punchItems,
  );
});
