import { isReferable, searchFiles } from '../domain/projectFiles';

test.each([
  ['a photo of a sent post', { isAttachment: true }, true],
  ['a photo of an unsent post', { isAttachment: true, localFile: {} }, false],
  ['a waiting upload to Docs', { localFile: {}, pending: { state: 'waiting' } }, true],
  ['a failed upload to Docs', { localFile: {}, pending: { state: 'failed' } }, false],
])('whether %s can be attached', (_name, file, expected) => {
  expect(isReferable(file)).toBe(expected);
});

test('the words of a search can be in the room and the caption', () => {
  const project = { getLabelName: labelId => labelId };
  const files = [
    { fileName: 'a.jpg', roomId: 'Kitchen', caption: 'Vent stack' },
    { fileName: 'b.jpg', roomId: 'Bath', caption: 'Vent stack' },
  ];
  expect(searchFiles(project, files, 'vent kitchen')).toEqual([files[0]]);
});
