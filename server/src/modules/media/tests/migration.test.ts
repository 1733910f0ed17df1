import { expect, test } from 'vitest';
import { media } from '../../../database/tables/media.js';
import { migrateReleasedDatabase } from '../../../testing/releasedDatabase.js';

function migratePlan(statements) {
  const files = migrateReleasedDatabase(statements).select().from(media).all();
  return files.find(file => file.fileName === 'Plan.pdf');
}

const OTHER_USER = '(SELECT id FROM users WHERE id <> media.uploader_id LIMIT 1)';

test.each([
  ['its uploader', 'uploader_id', false],
  ['someone else', OTHER_USER, true],
])(
  'a document of 1.0.0 that %s revised has hasOthersVersions set accordingly',
  (_name, reviser, expected) => {
    const plan = migratePlan(`UPDATE media SET revised_by = ${reviser} WHERE version_number > 1`);
    expect(plan.hasOthersVersions).toBe(expected);
  },
);

test('the file of a comment that 1.0.0 deleted is in Recently deleted', () => {
  const deletedAt = '2027-03-01T18:00:00.000Z';
  const plan = migratePlan(`
    UPDATE comments SET is_listed = 0, deleted_at = '${deletedAt}';
    UPDATE media SET is_listed = 0, parent_type = 'comment', parent_id = (SELECT id FROM comments LIMIT 1)`);
  expect(plan.deletedAt).toBe(deletedAt);
});
