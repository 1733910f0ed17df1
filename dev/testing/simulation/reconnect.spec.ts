import assert from 'node:assert/strict';
import { testScenario } from './scenario';

async function listRequestsOfRestart(given) {
  const initialCount = given.listRequests(given.crew, /./).length;
  await given.crew.restartApp();
  await given.runUntilIdle();
  return given
    .listRequests(given.crew, /./)
    .slice(initialCount)
    .map(request => request.name);
}

testScenario('200 unchanged projects reconnect with at most 5 requests', async given => {
  const { crew, world } = given;
  for (let index = 0; index < 200; index++) {
    const fields = { name: `Job ${index}`, timeZone: 'UTC' };
    const { body } = await world.callServer(crew.user, 'POST', '/projects', fields);
    crew.sync.puller.openProject(body.id);
  }
  await given.runUntilIdle();

  const requests = await listRequestsOfRestart(given);

  assert.ok(requests.length <= 5, requests.join());
});

testScenario('a reconnect pulls a project that changed meanwhile', async given => {
  given.crew.killApp();
  const post = await given.createServerPost('Drywall is up');

  await listRequestsOfRestart(given);

  assert.equal((await given.findPhoneRows(given.crew, 'posts', post.id)).length, 1);
});
