import { limits } from '../../api/generated/rules';
import { findFileRefusal } from '../fileRefusals';

test.each([
  ['Plan.PDF', 'application/octet-stream'],
  ['IMG_1.jpeg', 'image/jpeg'],
  ['Sheet A1.rev', 'application/pdf'],
  ['Sheet A1.2', 'application/octet-stream'],
  ['scan', ''],
  ['takeoff.csv', 'text/comma-separated-values'],
])('"%s" of type "%s" is accepted', (name, mime) => {
  expect(findFileRefusal({ name, mime, sizeBytes: limits.fileBytes })).toBeUndefined();
});

test.each([
  ['site.dwg', 'image/vnd.dwg'],
  ['model.skp', 'application/octet-stream'],
  ['walkthrough', 'video/quicktime'],
  ['notes.log', 'text/plain'],
])('"%s" of type "%s" is refused by name', (name, mime) => {
  expect(findFileRefusal({ name, mime, sizeBytes: 1 })).toEqual({
    name,
    reason: expect.stringMatching(/^Kingpost takes/),
  });
});

test('a file one byte over the limit is refused by name', () => {
  const file = { name: 'survey.pdf', mime: 'application/pdf', sizeBytes: limits.fileBytes + 1 };
  expect(findFileRefusal(file)).toEqual({
    name: 'survey.pdf',
    reason: 'Files must be 50 MB or smaller',
  });
});
