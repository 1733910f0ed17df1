import { chooseFiles, chooseOption, pressButton } from './support/actions';
import { test } from './support/documents';
import { expect } from './support/fixtures';
import { createPattern, toJpegFile } from './support/photos';

test('library photos for Docs pass through the editor, whose size applies to all', async ({
  site: { pro, project, openDocs },
}) => {
  const exif = { IFD2: { DateTimeOriginal: '2025:09:14 10:30:00', OffsetTimeOriginal: '+00:00' } };
  const files = await Promise.all(
    ['a.jpg', 'b.jpg'].map(name => toJpegFile(createPattern(2400, 1200).withExif(exif), name)),
  );
  const page = await openDocs();
  await pressButton(page, 'Add files');
  await chooseFiles(page, () => pressButton(page, 'Photo library'), files);

  await pressButton(page, 'Size');
  await chooseOption(page, 'Original');
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Use 2 photos');
  await pressButton(page, 'Upload');

  const takenAt = '2025-09-14T10:30:00.000Z';
  await expect
    .poll(() => pro.listItems(project, 'media'))
    .toMatchObject([
      { fileName: 'b.jpg', width: 2400, height: 1200, takenAt },
      { fileName: 'a.jpg', width: 1200, height: 2400, takenAt },
    ]);
});
