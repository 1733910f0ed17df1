import { describe, expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

async function setUpPricedSelection() {
  const setup = await setUpProject();
  const options = [{ name: 'Quartz', priceCents: 40_000 }];
  const task = await setup.createTask(setup.pro, { assigneeId: setup.client.id, options });
  return { ...setup, option: task.options[0], taskPath: `/tasks/${task.id}` };
}

describe("an option's price", () => {
  test('is frozen by its approval', async () => {
    const { client, option, taskPath } = await setUpPricedSelection();
    const { body } = await client.post(`${taskPath}/decisions`, { optionId: option.id });
    expect(body.decisions).toMatchObject([{ answer: 'approved', priceCents: 40_000 }]);
  });

  test('voids a queued approval when it changes', async () => {
    const { pro, client, option, taskPath } = await setUpPricedSelection();
    await pro.patch(taskPath, { options: [{ ...option, priceCents: 50_000 }] }).expect(200);
    await client.post(`${taskPath}/decisions`, { optionId: option.id }).expect(409);
  });

  test('survives an edit that omits priceCents', async () => {
    const { pro, option, taskPath } = await setUpPricedSelection();
    const { body } = await pro.patch(taskPath, { options: [{ id: option.id, name: 'White' }] });
    expect(body.options).toMatchObject([{ name: 'White', priceCents: 40_000 }]);
  });

  test('cannot be set by a client', async () => {
    const { client, projectPath } = await setUpProject();
    const options = [{ name: 'Discount', priceCents: -100_000 }];
    await client.post(`${projectPath}/tasks`, { title: 'Tile', options }).expect(403);
  });
});

describe("a project's currency", () => {
  test('is USD until a Pro changes it', async () => {
    const { pro, project, projectPath } = await setUpProject();
    expect(project.currency).toBe('USD');
    expect((await pro.patch(projectPath, { currency: 'EUR' })).body.currency).toBe('EUR');
  });

  test('must be an ISO 4217 code', async () => {
    const { pro, projectPath } = await setUpProject();
    await pro.patch(projectPath, { currency: 'dollars' }).expect(400);
  });

  test('refuses a queued price that was typed in the earlier one', async () => {
    const { pro, projectPath } = await setUpProject();
    await pro.patch(projectPath, { currency: 'JPY' }).expect(200);
    const changeOrder = {
      title: 'Valve',
      type: 'change_order',
      priceCents: 145_000,
      currency: 'USD',
    };
    const { body } = await pro.post(`${projectPath}/tasks`, changeOrder).expect(409);
    expect(body.error.code).toBe('currency_changed');
  });

  test('is locked by the first price', async () => {
    const { pro, projectPath } = await setUpPricedSelection();
    const { body } = await pro.patch(projectPath, { currency: 'JPY' }).expect(409);
    expect(body.error.code).toBe('currency_locked');
  });
});
