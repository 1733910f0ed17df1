import { MemoryKeyValueStore } from '../../../../dev/testing/memoryServices';
import { ApiError, CancellationError, NetworkError } from '../../api/errors';
import { createDiagnosticLog, MAX_ENTRY_COUNT } from '../diagnosticLog';

function logAndRead(error) {
  const logger = createDiagnosticLog(new MemoryKeyValueStore());
  logger.logError('outbox.send', error);
  return logger.readLog();
}

test('an entry has the event, the error type and its stack', async () => {
  expect(await logAndRead(new TypeError('x'))).toMatch(/outbox\.send TypeError\n +at /);
});

test('a refusal is logged with its status and code', async () => {
  const error = new ApiError(409, { error: { code: 'duplicate_id' } });
  expect(await logAndRead(error)).toContain('ApiError 409 duplicate_id');
});

test.each([
  ['a message', new SyntaxError('Unexpected token in "secret"')],
  ['a message line that resembles a stack frame', new Error('Meet\n  at the secret gate')],
  ["the server's message", new ApiError(400, { error: { message: 'secret' } })],
  ['a thrown string', 'secret'],
])('the log omits %s', async (_name, error) => {
  expect(await logAndRead(error)).not.toContain('secret');
});

test.each([new NetworkError('offline'), new CancellationError('aborted')])(
  'an expected error (%s) is not logged',
  async error => {
    expect(await logAndRead(error)).toBe('');
  },
);

test('the log survives a restart', async () => {
  const storage = new MemoryKeyValueStore();
  const logger = createDiagnosticLog(storage);
  logger.logError('outbox.send', new Error());
  await logger.readLog();
  expect(await createDiagnosticLog(storage).readLog()).toContain('outbox.send');
});

test('a full log drops its oldest entry', async () => {
  const logger = createDiagnosticLog(new MemoryKeyValueStore());
  for (let index = 0; index <= MAX_ENTRY_COUNT; index++) logger.logError(`event${index}`, null);
  expect(await logger.readLog()).toMatch(/^\S+ event1 /);
});
