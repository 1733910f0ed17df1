import { findHiddenFilesWarning } from '../domain/hiddenFiles';

const bid = { fileName: 'Bid.pdf', visibility: 'team' };
const plan = { fileName: 'Plan.pdf', visibility: 'everyone' };

test.each([
  ['only a team-only file', { hasText: false, files: [bid] }, true],
  ['text beside it', { hasText: true, files: [bid] }, false],
  ['a shared file beside it', { hasText: false, files: [bid, plan] }, false],
])('an item for everyone with %s gets a warning', (_name, { hasText, files }, isBlocking) => {
  expect(
    findHiddenFilesWarning({ photos: [], documents: files }, { visibility: 'everyone', hasText }),
  ).toEqual({
    message: expect.stringContaining('Bid.pdf is team only'),
    isBlocking,
  });
});

test('a team-only item gets no warning', () => {
  expect(
    findHiddenFilesWarning(
      { photos: [], documents: [bid] },
      { visibility: 'team', hasText: false },
    ),
  ).toBeUndefined();
});
