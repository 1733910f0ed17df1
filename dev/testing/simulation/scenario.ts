import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { test } from 'node:test';
import { createBaseline } from './baseline';
import { World } from './world';

// The transport's stop signal has one listener per running request.
setMaxListeners(100);

const baseline = await createBaseline();

function createHelpers(world: World) {
  const [project] = world.projects;
  const { owner } = world.users;
  const createChange = (type, rowId, body) => ({ type, projectId: project.id, rowId, body });
  const callAsOwner = async (method, url, body?) =>
    (await world.callServer(owner, method, url, body)).body;
  return {
    world,
    project,
    network: world.network,
    scheduler: world.scheduler,
    pro: world.phones[0],
    crew: world.phones[1],
    client: world.phones[2],
    createChange,
    callAsOwner,
    runUntilIdle: () => world.scheduler.runUntilIdle(),
    createPostChange: (text: string, fields = {}) =>
      createChange('post.create', randomUUID(), { ...project.labels, text, ...fields }),
    createCommentChange: (parentId: string, text: string, fields = {}) =>
      createChange('comment.create', randomUUID(), {
        parentType: 'post',
        parentId,
        text,
        ...fields,
      }),
    createAttachmentChange: file =>
      createChange('media.upload', randomUUID(), { file, isAttachment: true }),
    createServerPost: (text: string, fields = {}) =>
      callAsOwner('POST', `/projects/${project.id}/posts`, { ...project.labels, text, ...fields }),
    /** Returns the rows with the given id that the server lists. */
    findServerRows: async (collection: string, id: string) =>
      (await world.listServerRows(owner, project.id, collection)).filter(row => row.id === id),
    findPhoneRows: async (phone, collection: string, id: string) =>
      (await phone.listRows(project.id, collection)).filter(row => row.id === id),
    listRequests: (phone, pattern: RegExp) =>
      world.network.requests.filter(
        request => request.phone === phone && pattern.test(request.name),
      ),
  };
}

/** Defines a test that starts with three phones which have opened the first project. */
export function testScenario(
  title: string,
  run: (helpers: ReturnType<typeof createHelpers>) => Promise<void>,
): void {
  test(title, async () => {
    const world = new World(baseline, 1);
    await world.run(async () => {
      for (const phone of world.phones) phone.sync.puller.openProject(world.projects[0].id);
      await world.scheduler.runUntilIdle();
      await run(createHelpers(world));
    });
    assert.deepEqual(world.auditor.violations, []);
  });
}
