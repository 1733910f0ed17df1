import { createPostValues } from '../domain/postValues';

const post = {
  id: 'post',
  text: 'Add a pot filler?',
  roomId: 'kitchen',
  mediaIds: ['photo'],
  visibility: 'team',
};

test('a short post becomes the title, with its room, files and audience', () => {
  expect(createPostValues(post)).toEqual({
    sourcePostId: 'post',
    title: 'Add a pot filler?',
    notes: '',
    roomId: 'kitchen',
    attachments: [{ mediaId: 'photo' }],
    visibility: 'team',
  });
});

test('a long post gets a title that ends at a word, and stays whole in the notes', () => {
  const text = 'cabinets '.repeat(12).trim();
  expect(createPostValues({ ...post, text })).toMatchObject({
    title: `${'cabinets '.repeat(8).trim()}…`,
    notes: text,
  });
});
