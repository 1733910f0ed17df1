import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { testScenario } from './scenario';

// tsx loads src/ as CommonJS. An import would load a second copy of the class.
const { SuspensionError } = createRequire(import.meta.url)('../../../src/shared/api/errors');

testScenario('an upload that is suspended five times is still sent', async given => {
  const { crew } = given;
  const uploadFile = crew.uploadFile.bind(crew);
  let attemptCount = 0;
  crew.uploadFile = request =>
    ++attemptCount <= 5 ? Promise.reject(new SuspensionError('Suspended')) : uploadFile(request);
  const file = given.createAttachmentChange(await crew.importFile('notes.txt'));
  const post = given.createPostChange('See attached', { mediaIds: [file.rowId] });

  await crew.enqueue(file, post);
  await given.runUntilIdle();

  assert.equal(attemptCount, 6);
  assert.deepEqual((await given.findServerRows('posts', post.rowId))[0].mediaIds, [file.rowId]);
});
