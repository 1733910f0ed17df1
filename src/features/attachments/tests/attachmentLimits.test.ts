import { partitionByLimit } from '../domain/attachmentLimits';

const createFile = (name, mime) => ({ name, mime, path: name, sizeBytes: 1 });
const firstPhoto = createFile('a.jpg', 'image/jpeg');
const secondPhoto = createFile('b.png', 'image/png');
const plan = createFile('plan.pdf', 'application/pdf');

test('files up to the limit are accepted without an error', () => {
  expect(partitionByLimit([firstPhoto, plan], { photo: 9, document: 9 })).toEqual({
    acceptedFiles: [firstPhoto, plan],
    refusedFiles: [],
    limitError: undefined,
  });
});

test('a photo over the limit is refused while a later document is accepted', () => {
  expect(partitionByLimit([firstPhoto, secondPhoto, plan], { photo: 9, document: 0 })).toEqual({
    acceptedFiles: [firstPhoto, plan],
    refusedFiles: [secondPhoto],
    limitError: 'You can attach up to 10 photos.',
  });
});
