import { getFileStatus, findUnsentOperation } from '../domain/fileStatus';

const createOperation = (state, type = 'media.upload') => ({
  id: `${type}/${state}`,
  state,
  change: { type, rowId: 'plan' },
});

test.each([
  ['waiting', 'media.upload', undefined, 'Waiting to send'],
  ['waiting', 'media.addVersion', 0.618, 'Uploading · 62%'],
  ['failed', 'media.upload', undefined, 'Upload failed – retry'],
  ['failed', 'media.update', undefined, 'Change failed – retry'],
])('a %s %s with progress %s reads "%s"', (state, type, fraction, label) => {
  expect(getFileStatus(createOperation(state, type), fraction).label).toBe(label);
});

test('a failure is reported before an earlier waiting change', () => {
  const operations = [createOperation('waiting'), createOperation('failed', 'media.update')];
  expect(findUnsentOperation(operations, 'plan')).toBe(operations[1]);
});

test('an acknowledged change is not reported', () => {
  expect(findUnsentOperation([createOperation('acknowledged')], 'plan')).toBeUndefined();
});

test('a version that was overtaken asks for a review instead of a retry', () => {
  const change = { type: 'media.addVersion' };
  const status = getFileStatus(
    { change, state: 'failed', errorCode: 'version_changed' },
    undefined,
  );
  expect(status.label).toBe('Needs your review');
});
