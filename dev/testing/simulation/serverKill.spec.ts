import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ApiUser } from '../apiUser';
import { ServerProcess } from '../serverProcess';

const WRITER_COUNT = 8;
const WRITES_PER_UPLOAD = 5;
const KILL_AFTER_WRITE_COUNTS = [40, 75, 110];

/** Writes posts and files in parallel, and kills the server at the `writeCount`th success. */
async function writeUntilKilled(server, user, project, writeCount: number) {
  const acknowledged = [];
  let termination;
  async function runWriter(writerIndex: number) {
    for (let index = writerIndex; !termination; index++) {
      const isFile = index % WRITES_PER_UPLOAD === 0;
      const text = randomUUID();
      const write = isFile
        ? user.uploadFile(project, { name: 'notes.txt', buffer: Buffer.from(text) })
        : user.createPost(project, { text });
      const row = await write.catch(error => {
        if (!termination) throw error;
      });
      if (row) acknowledged.push({ id: row.id, text, isFile });
      if (acknowledged.length >= writeCount) termination ??= server.stop('SIGKILL');
    }
  }
  await Promise.all(Array.from({ length: WRITER_COUNT }, (_, index) => runWriter(index)));
  await termination;
  return acknowledged;
}

test(
  'SIGKILL under write load loses no acknowledged write',
  { timeout: 600_000 },
  async context => {
    const server = await new ServerProcess().start();
    context.after(() => server.dispose());
    const user = await ApiUser.signUp(server.url, 'Dana Reyes');
    const project = await user.createProject();
    const acknowledged = [];

    for (const writeCount of KILL_AFTER_WRITE_COUNTS) {
      acknowledged.push(...(await writeUntilKilled(server, user, project, writeCount)));
      await server.start();
    }

    const posts = await user.listItems(project, 'posts');
    for (const { id, text, isFile } of acknowledged) {
      const storedText = isFile
        ? await (await user.fetch('GET', `/media/${id}/content`)).text()
        : posts.find(post => post.id === id)?.text;
      assert.equal(storedText, text);
    }
    assert.ok(acknowledged.some(({ isFile }) => isFile));
  },
);
