import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  launchImageLibrary.mockReset();
});

test('cancelling resolves no photos', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await expect(nativePhotoPicker.pickPhotos(3)).resolves.toEqual([]);
});

test('photos beyond the limit are dropped, and missing fields get defaults', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a' }, { uri: 'file:///b' }] });

  await expect(nativePhotoPicker.pickPhotos(1)).resolves.toEqual([
    { uri: 'file:///a', name: 'Photo.jpg', mime: 'image/jpeg' },
  ]);
});

test('a limit of 0 does not open the picker', async () => {
  await expect(nativePhotoPicker.pickPhotos(0)).resolves.toEqual([]);

  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('an error code rejects', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });

  await expect(nativePhotoPicker.pickPhotos(1)).rejects.toThrow('"others": No activity');
});

test('on iOS, the photos are resolved only after the picker has closed', async () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/A1.jpg', fileName: 'A1.jpg', type: 'image/jpg' }],
  });
  const onResolved = jest.fn();
  void nativePhotoPicker.pickPhotos(1).then(onResolved);

  await jest.advanceTimersByTimeAsync(499);
  expect(onResolved).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResolved).toHaveBeenCalledWith([expect.objectContaining({ name: 'A1.jpg' })]);
});
