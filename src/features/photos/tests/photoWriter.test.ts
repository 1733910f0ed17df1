import { createMemoryServices } from '../../../../dev/testing/memoryServices';
import { resolveTransform } from '../../../shared/imaging/geometry';
import { createDatedJpegHeader } from '../../../shared/imaging/tests/jpegHeader';
import { createEdit } from '../domain/photoEdit';
import { createShot, PhotoOriginals } from '../domain/photoOriginals';
import { PhotoWriter } from '../domain/photoWriter';

const SOURCE_SIZE = { width: 4000, height: 3000 };
const JPEG_BYTES = '\xff\xd8\xff original';
const squareEdit = createEdit(SOURCE_SIZE, '1:1');

/** The renderer writes `rendered(<source>)`, so a file's content shows each encode. */
function setUpWriter() {
  const services = createMemoryServices();
  const { files } = services;
  let fileCount = 0;

  function createTemporaryFile(content) {
    const uri = `temporary://${++fileCount}`;
    files.temporaryFiles.set(uri, content);
    return uri;
  }

  const readFile = uri =>
    files.temporaryFiles.get(uri) ?? files.files.get(uri.replace('memory://', ''));
  const renderer = {
    readHeader: async uri => Buffer.from(readFile(uri), 'latin1'),
    removeTemporaryFile: async uri => void files.temporaryFiles.delete(uri),
    async render({ uri, transform }) {
      if (readFile(uri).includes('undecodable')) throw new Error('Failed to load the image');
      return {
        uri: createTemporaryFile(`rendered(${readFile(uri)})`),
        sourceSize: SOURCE_SIZE,
        ...resolveTransform(SOURCE_SIZE, transform).outputSize,
      };
    },
  };

  async function importFiles([{ uri, name, mime }]) {
    const path = `uploads/${++fileCount}`;
    return [{ path, name, mime, sizeBytes: await files.importFile(uri, path) }];
  }

  const originals = new PhotoOriginals(services, 'user-1');
  const writer = new PhotoWriter(renderer, originals, importFiles);
  const createOriginal = (content = JPEG_BYTES) => ({
    uri: createTemporaryFile(content),
    name: 'IMG_1.HEIC',
    mime: 'image/heic',
    isTemporary: true,
  });
  return {
    ...services,
    originals,
    writer,
    createOriginal,
    importPhoto: async content =>
      (await writer.writePhotos([{ original: createOriginal(content) }]))[0],
    editPhoto: async (photo, edit) =>
      (await writer.writePhotos([{ original: await originals.find(photo), edit }]))[0],
  };
}

test('an unedited photo becomes a JPEG of 2,048 pixels and leaves no temporary file', async () => {
  const { importPhoto, files } = setUpWriter();

  const photo = await importPhoto();

  expect(photo).toMatchObject({ name: 'IMG_1.jpg', mime: 'image/jpeg', width: 2048, height: 1536 });
  expect(files.temporaryFiles.size).toBe(0);
});

test('a PNG stays a PNG', async () => {
  expect(await setUpWriter().importPhoto('\x89PNG')).toMatchObject({ mime: 'image/png' });
});

test('an unedited GIF keeps its bytes and is measured', async () => {
  const { importPhoto, files } = setUpWriter();

  const photo = await importPhoto('GIF89a');

  expect(photo).toMatchObject({ mime: 'image/gif', ...SOURCE_SIZE });
  expect([...files.files.values(), ...files.temporaryFiles.values()]).toEqual(['GIF89a']);
});

test('a photo that the phone cannot decode is stored unchanged', async () => {
  const { importPhoto, files } = setUpWriter();

  const photo = await importPhoto('undecodable');

  expect(photo).toMatchObject({ name: 'IMG_1.HEIC', mime: 'image/heic' });
  expect(files.files.get(photo.path)).toBe('undecodable');
});

test('a photo that is edited twice is encoded once, from its original', async () => {
  const { importPhoto, editPhoto, files } = setUpWriter();

  const squarePhoto = await editPhoto(await importPhoto(), squareEdit);
  const photo = await editPhoto(squarePhoto, { ...squareEdit, maxSide: null });

  expect(photo).toMatchObject({ width: 3000, height: 3000 });
  expect(files.files.get(photo.path)).toBe(`rendered(${JPEG_BYTES})`);
});

test('a failed render leaves exactly the originals', async () => {
  const { writer, createOriginal, files } = setUpWriter();
  const inputs = [JPEG_BYTES, 'undecodable'].map(content => ({
    original: createOriginal(content),
    edit: squareEdit,
  }));

  await expect(writer.writePhotos(inputs)).rejects.toThrow('Failed to load the image');

  expect([...files.temporaryFiles.values()]).toEqual([JPEG_BYTES, 'undecodable']);
});

test('an original is retained while any photo of it exists', async () => {
  const { importPhoto, editPhoto, originals, files } = setUpWriter();
  const firstPhoto = await importPhoto();
  const editedPhoto = await editPhoto(firstPhoto, squareEdit);

  await files.remove(firstPhoto.path);
  await originals.removeUnused();

  expect(await originals.find(editedPhoto)).toMatchObject({ edit: squareEdit });
});

test('an original is removed after its photo', async () => {
  const { importPhoto, originals, files, storage } = setUpWriter();
  const photo = await importPhoto();

  await files.remove(photo.path);
  await originals.removeUnused();

  expect([files.files.size, await storage.getAllKeys()]).toEqual([0, []]);
});

const DATED_JPEG_BYTES = createDatedJpegHeader('2025:09:14 10:30:00', '-06:00').toString('latin1');

test('a library photo keeps its capture time through rendering and editing', async () => {
  const { importPhoto, editPhoto } = setUpWriter();

  const photo = await editPhoto(await importPhoto(DATED_JPEG_BYTES), squareEdit);

  expect(photo.takenAt).toBe('2025-09-14T10:30:00-06:00');
});

test('a shot has the time of its capture', async () => {
  const { writer, createOriginal } = setUpWriter();
  const shot = createShot(createOriginal().uri);

  const [photo] = await writer.writePhotos([{ original: shot, edit: squareEdit }]);

  expect(Date.now() - Date.parse(photo.takenAt)).toBeLessThan(60_000);
});

test.each([
  [1024, 1024],
  [null, 4000],
])('an unedited photo with maxSide %s is %i pixels wide', async (maxSide, expectedWidth) => {
  const { writer, createOriginal } = setUpWriter();

  const [photo] = await writer.writePhotos([{ original: createOriginal(), maxSide }]);

  expect(photo.width).toBe(expectedWidth);
});

test('a copy of an unedited GIF leaves its source in place', async () => {
  const { writer, createOriginal, files } = setUpWriter();
  const original = { ...createOriginal('GIF89a'), isTemporary: false, isReadOnly: true };

  await writer.writePhotos([{ original }]);

  expect(files.temporaryFiles.get(original.uri)).toBe('GIF89a');
});
