import assert from 'node:assert/strict';
import { testScenario } from './scenario';

testScenario("archiving moves a project's drafts to the outbox", async given => {
  const { crew, project } = given;
  const draft = { formatVersion: 1, value: { text: 'Half a thought', attachments: [] } };
  crew.storage.entries.set(`drafts/${crew.user.id}/${project.id}/post`, JSON.stringify(draft));

  await given.callAsOwner('PATCH', `/projects/${project.id}`, { archived: true });
  await given.runUntilIdle();

  assert.deepEqual(
    crew.operations.map(({ change }) => change.body.text),
    ['Half a thought'],
  );
});
