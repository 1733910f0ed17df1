import { describe, expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

const base = { visibility: 'team' };
const itemCases = [
  { type: 'post', create: 'createPost', edit: { text: 'Margin is 18%' } },
  { type: 'task', create: 'createTask', edit: { notes: 'Margin is 18%' } },
];

/** Creates an item of the team member. */
async function setUpItem({ type, create }, visibility) {
  const setup = await setUpProject();
  const item = await setup[create](setup.team, { visibility });
  return { ...setup, item, itemPath: `/${type}s/${item.id}` };
}

describe.each(itemCases)('a $type that everyone can see', itemCase => {
  const { type, edit } = itemCase;

  test('refuses an edit that was written for the team', async () => {
    const { team, client, item, itemPath, listItems } = await setUpItem(itemCase, 'everyone');
    const { body } = await team.patch(itemPath, { ...edit, base }).expect(409);
    expect(body.error.code).toBe('audience_widened');
    expect(await listItems(client, `${type}s`)).toEqual([item]);
  });

  test('accepts an edit that makes it team-only again', async () => {
    const { team, itemPath } = await setUpItem(itemCase, 'everyone');
    const { body } = await team.patch(itemPath, { ...edit, visibility: 'team', base });
    expect(body).toMatchObject({ ...edit, visibility: 'team' });
  });

  test('refuses a comment that was written for the team', async () => {
    const { team, item, projectPath } = await setUpItem(itemCase, 'everyone');
    const comment = { parentType: type, parentId: item.id, text: 'Margin is 18%', base };
    const { body } = await team.post(`${projectPath}/comments`, comment).expect(409);
    expect(body.error.code).toBe('audience_widened');
  });

  test('refuses the edit of a comment that was written for the team', async () => {
    const { team, item, createComment } = await setUpItem(itemCase, 'everyone');
    const { id } = await createComment(team, type, item.id);
    const { body } = await team.patch(`/comments/${id}`, { text: 'Margin is 18%', base });
    expect(body.error.code).toBe('audience_widened');
  });

  test('stays hidden from its author once a Pro hides it', async () => {
    const { pro, team, itemPath } = await setUpItem(itemCase, 'everyone');
    await pro.patch(itemPath, { visibility: 'team' }).expect(200);
    const { body } = await team.patch(itemPath, { visibility: 'everyone' }).expect(403);
    expect(body.error.code).toBe('audience_locked');
  });

  test('can be hidden and shown again by its author, despite earlier comments', async () => {
    const { client, team, item, itemPath, createComment } = await setUpItem(itemCase, 'everyone');
    await createComment(client, type, item.id);
    await team.patch(itemPath, { visibility: 'team' }).expect(200);
    expect((await team.patch(itemPath, { visibility: 'everyone' })).status).toBe(200);
  });
});

describe.each(itemCases)('a team-only $type', itemCase => {
  const { type, edit } = itemCase;

  test('accepts an edit that was written for everyone', async () => {
    const { team, itemPath } = await setUpItem(itemCase, 'team');
    const { body } = await team.patch(itemPath, { ...edit, base: { visibility: 'everyone' } });
    expect(body).toMatchObject({ ...edit, visibility: 'team' });
  });

  test.each([
    ['team', 200],
    ['pro', 403],
  ])('with a comment by %s answers %i when its author widens it', async (commenter, status) => {
    const setup = await setUpItem(itemCase, 'team');
    await setup.createComment(setup[commenter], type, setup.item.id);
    expect((await setup.team.patch(setup.itemPath, { visibility: 'everyone' })).status).toBe(
      status,
    );
  });

  test('locks when someone else edits an earlier comment', async () => {
    const { pro, team, item, itemPath, createComment } = await setUpItem(itemCase, 'everyone');
    const { id } = await createComment(pro, type, item.id);
    await team.patch(itemPath, { visibility: 'team' }).expect(200);
    await pro.patch(`/comments/${id}`, { text: 'Margin is 18%' }).expect(200);
    expect((await team.patch(itemPath, { visibility: 'everyone' })).status).toBe(403);
  });

  test('unlocks when a Pro widens it', async () => {
    const { pro, item, itemPath, createComment } = await setUpItem(itemCase, 'team');
    await createComment(pro, type, item.id);
    const { body } = await pro.patch(itemPath, { visibility: 'everyone' });
    expect(body).toMatchObject({ visibility: 'everyone', isAudienceLocked: false });
  });
});

test.each([
  [{ notes: 'Margin is 18%' }, true],
  [{ status: 'done' }, false],
])("a Pro's change %j of a team-only task sets its lock to %s", async (fields, isLocked) => {
  const { pro, itemPath } = await setUpItem(itemCases[1], 'team');
  expect((await pro.patch(itemPath, fields)).body.isAudienceLocked).toBe(isLocked);
});

test('a file that a Pro hid stays hidden from its uploader', async () => {
  const { pro, team, uploadFile } = await setUpProject();
  const filePath = `/media/${(await uploadFile(team)).id}`;
  await pro.patch(filePath, { visibility: 'team' }).expect(200);
  expect((await team.patch(filePath, { visibility: 'everyone' })).status).toBe(403);
});

describe('a team-only file without text', () => {
  async function setUpFile() {
    const setup = await setUpProject();
    const file = await setup.uploadFile(setup.pro, { visibility: 'team' });
    return { ...setup, content: { text: '', mediaIds: [file.id] } };
  }

  test('is refused in a post for everyone', async () => {
    const { pro, projectPath, labelIds, content } = await setUpFile();
    const { body } = await pro.post(`${projectPath}/posts`, { ...labelIds, ...content });
    expect(body.error.field).toBe('mediaIds');
  });

  test('is refused in a comment for everyone', async () => {
    const { pro, projectPath, createPost, content } = await setUpFile();
    const parent = { parentType: 'post', parentId: (await createPost(pro)).id };
    const { body } = await pro.post(`${projectPath}/comments`, { ...parent, ...content });
    expect(body.error.field).toBe('mediaIds');
  });

  test('keeps its team-only post from being widened', async () => {
    const { pro, createPost, content } = await setUpFile();
    const { id } = await createPost(pro, { ...content, visibility: 'team' });
    expect((await pro.patch(`/posts/${id}`, { visibility: 'everyone' })).status).toBe(400);
  });
});
