import {
  appendToForm,
  createPostBase,
  createPostForm,
  diffPost,
  EMPTY_POST_FORM,
  preselectLabel,
} from '../domain/postForm';

const rooms = ['kitchen', 'bath', 'living'].map(id => ({ id, name: id }));
const post = {
  text: 'Sink is in.',
  roomId: 'kitchen',
  categoryId: 'plumbing',
  visibility: 'everyone',
  mediaIds: ['photo'],
  mentionedUserIds: [],
};

test.each([
  ["the draft's label", 'living', ['kitchen'], 'bath', 'living'],
  ["the filter's label", '', ['kitchen'], 'bath', 'kitchen'],
  ["the last used of the filter's labels", '', ['kitchen', 'bath'], 'bath', 'bath'],
  ['the last used label', '', [], 'bath', 'bath'],
  ['nothing in place of a deleted label', 'attic', [], 'attic', ''],
])('preselectLabel chooses %s', (_name, draftId, filteredIds, lastUsedId, expectedId) => {
  expect(preselectLabel(rooms, { draftId, filteredIds, lastUsedId })).toBe(expectedId);
});

test('an untouched form has no changes', () => {
  expect(diffPost(createPostForm(post), createPostForm(post), [])).toEqual({});
});

test('an edit sends only the changed fields', () => {
  const form = { ...createPostForm(post), roomId: 'bath', visibility: 'team' };
  expect(diffPost(createPostForm(post), form, [])).toEqual({ roomId: 'bath', visibility: 'team' });
});

test('the base of an edit has the audience and the earlier value of each changed field', () => {
  expect(createPostBase(createPostForm(post), { mediaIds: [] })).toEqual({
    mediaIds: ['photo'],
    visibility: 'everyone',
  });
});

test("an addition follows the draft's text and attachments", () => {
  const attachments = [{ mediaId: 'photo' }, { mediaId: 'plan' }];
  expect(appendToForm(createPostForm(post), { text: 'Tap too.', attachments })).toMatchObject({
    text: 'Sink is in.\n\nTap too.',
    attachments,
  });
});

test.each([
  ['everyone', 'team'],
  ['team', 'everyone'],
])('a %s draft with a %s addition is team-only', (visibility, additionVisibility) => {
  const addition = { text: 'Costs', attachments: [], visibility: additionVisibility };
  expect(appendToForm({ ...EMPTY_POST_FORM, visibility }, addition).visibility).toBe('team');
});
