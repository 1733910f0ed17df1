import { inheritFromSource, listPhotoSources } from '../domain/photoSources';

const createItem = (id, day, fields = {}) => ({
  id,
  createdAt: `2027-03-0${day}T08:00:00.000Z`,
  mediaIds: [],
  options: [],
  ...fields,
});

test('the sources of a photo are the items that list it or have a comment that does', () => {
  const sources = listPhotoSources('photo', {
    posts: [createItem('commented', 3), createItem('other', 2)],
    tasks: [createItem('selection', 1, { options: [{ mediaId: 'photo' }] })],
    comments: [{ parentId: 'commented', mediaIds: ['photo'] }],
  });
  expect(sources.map(({ type, item }) => `${type} ${item.id}`)).toEqual([
    'task selection',
    'post commented',
  ]);
});

const teamPost = { type: 'post', item: { roomId: 'bath', categoryId: 'tile', visibility: 'team' } };

test('an unsent attachment has the labels and the audience of its post', () => {
  const photo = { isAttachment: true, localFile: {}, roomId: null, visibility: 'everyone' };
  expect(inheritFromSource(photo, teamPost)).toMatchObject(teamPost.item);
});

test('a stored photo keeps its own labels', () => {
  const photo = { isAttachment: true, roomId: 'kitchen' };
  expect(inheritFromSource(photo, teamPost).roomId).toBe('kitchen');
});
