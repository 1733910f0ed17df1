import { REQUEST_TIMEOUT_MS, sendRequest } from '../client';
import { CancellationError, NetworkError } from '../errors';

const URL = 'https://kingpost.example/health';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(
    (_request, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  );
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a request without a reply fails with NetworkError after the timeout', async () => {
  const reply = sendRequest(new Request(URL));
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(reply).rejects.toBeInstanceOf(NetworkError);
});

test("the request's signal fails it with CancellationError", async () => {
  const controller = new AbortController();
  const reply = sendRequest(new Request(URL, { signal: controller.signal }));
  controller.abort();
  await expect(reply).rejects.toBeInstanceOf(CancellationError);
});
