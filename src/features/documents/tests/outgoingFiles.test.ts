import { openOrShare, saveOrShare } from '../domain/outgoingFiles';

const file = { path: 'cache/1-content.bin', name: 'quote.doc', mime: 'application/msword' };

test.each([
  ['denied', 1],
  ['cancelled', 0],
  ['saved', 0],
])('a download that is %s opens the share sheet %i times', async (result, shareCount) => {
  const shareFile = jest.fn();
  await saveOrShare(
    { fileSaver: { saveFile: async () => result }, fileSharer: { shareFile } },
    file,
  );
  expect(shareFile).toHaveBeenCalledTimes(shareCount);
});

test.each([
  ['unsupported', 1],
  ['opened', 0],
])('a file that is %s in the viewer opens the share sheet %i times', async (result, shareCount) => {
  const shareFile = jest.fn();
  const systemViewer = { openFile: async () => result };
  await openOrShare({ systemViewer, fileSharer: { shareFile } }, file);
  expect(shareFile).toHaveBeenCalledTimes(shareCount);
});
