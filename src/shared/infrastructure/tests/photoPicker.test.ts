import { imagePickerModule, isAndroid } from './nativeModules';
import { nativePhotoPicker } from '../photoPicker';

const createAsset = (fileName, fields) => ({
  uri: `file:///tmp/${fileName}`,
  fileName,
  type: 'image/jpeg',
  fileSize: 2048,
  ...fields,
});

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 4, 9, 30, 15) }));

function setResponse(response) {
  imagePickerModule.launchImageLibrary.mockImplementation((_options, respond) => respond(response));
}

async function pickPhotos(limit, response) {
  setResponse(response);
  const [selection] = await Promise.all([
    nativePhotoPicker.pickPhotos(limit),
    jest.runAllTimersAsync(),
  ]);
  return selection;
}

test('cancelling resolves no photos', async () => {
  expect(await pickPhotos(3, { didCancel: true })).toEqual({ photos: [], unavailableCount: 0 });
});

test('photos beyond the limit are dropped', async () => {
  const { photos } = await pickPhotos(1, { assets: [createAsset('a.jpg'), createAsset('b.jpg')] });
  expect(photos.map(photo => photo.uri)).toEqual(['file:///tmp/a.jpg']);
});

test('a limit of 0 does not open the picker', async () => {
  await pickPhotos(0);
  expect(imagePickerModule.launchImageLibrary).not.toHaveBeenCalled();
});

test.each(['permission', 'others'])('the error code "%s" rejects', async errorCode => {
  await expect(pickPhotos(1, { errorCode })).rejects.toThrow(errorCode);
});

test('a photo without a file, which is only in iCloud, is counted and the others are returned', async () => {
  const assets = [createAsset('a.jpg', { fileSize: undefined }), createAsset('b.jpg')];
  expect(await pickPhotos(3, { assets })).toMatchObject({
    photos: [{ uri: 'file:///tmp/b.jpg' }],
    unavailableCount: 1,
  });
});

test("photos have the library's names on Android, and readable ones instead of UUIDs on iOS", async () => {
  const assets = [createAsset('5C1D.jpg'), createAsset('9E7A.png')];
  const { photos } = await pickPhotos(3, { assets });
  expect(photos.map(photo => photo.name)).toEqual(
    isAndroid
      ? ['5C1D.jpg', '9E7A.png']
      : ['Photo 2027-03-04 09.30.15.jpg', 'Photo 2027-03-04 09.30.15 (2).png'],
  );
});

test('only iOS waits for the picker to close', async () => {
  setResponse({ assets: [createAsset('a.jpg')] });
  const onResolved = jest.fn();
  void nativePhotoPicker.pickPhotos(1).then(onResolved);

  await jest.advanceTimersByTimeAsync(499);
  expect(onResolved).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  await jest.advanceTimersByTimeAsync(1);
  expect(onResolved).toHaveBeenCalledTimes(1);
});
