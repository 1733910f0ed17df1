import { REQUEST_TIMEOUT_MS, sendRequest } from '../client';
import { CancellationError, NetworkError, UpdateRequiredError } from '../errors';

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
  const assertion = expect(reply).rejects.toBeInstanceOf(NetworkError);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  await assertion;
});

test("the request's signal fails it with CancellationError", async () => {
  const controller = new AbortController();
  const reply = sendRequest(new Request(URL, { signal: controller.signal }));
  controller.abort();
  await expect(reply).rejects.toBeInstanceOf(CancellationError);
});

test.each([200, 302, 401, 403, 502])(
  'a page with status %i counts as no connection',
  async status => {
    fetch.mockResolvedValue(new Response('<h1>Guest Wi-Fi</h1>', { status }));
    await expect(sendRequest(new Request(URL))).rejects.toBeInstanceOf(NetworkError);
  },
);

test('a server with a later major version requires an update', async () => {
  fetch.mockResolvedValue(new Response('{}', { headers: { 'Kingpost-Version': '2.0.0' } }));
  await expect(sendRequest(new Request(URL))).rejects.toBeInstanceOf(UpdateRequiredError);
});

test('a server with a later minor version is accepted', async () => {
  fetch.mockResolvedValue(new Response('{}', { headers: { 'Kingpost-Version': '1.12.0' } }));
  expect((await sendRequest(new Request(URL))).status).toBe(200);
});

test('a reply that is still arriving does not time out', async () => {
  const send = jest.spyOn(XMLHttpRequest.prototype, 'send');
  const onFailure = jest.fn();
  sendRequest(new Request(URL)).catch(onFailure);

  for (let partCount = 0; partCount < 4; partCount++) {
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    send.mock.contexts[0].onprogress();
  }

  expect(onFailure).not.toHaveBeenCalled();
});
