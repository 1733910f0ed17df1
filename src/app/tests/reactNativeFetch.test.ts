import * as polyfill from 'whatwg-fetch';
import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { SERVER_HEADERS } from '../../../dev/testing/serverReplies';
import { unwrapReply } from '../../shared/api/client';
import { AccessTokens } from '../../shared/api/accessTokens';
import { Transport } from '../../shared/sync/transport';

// React Native's fetch classes are this polyfill. Node's and the browser's differ from it.
const { fetch, Headers, Request, Response } = polyfill;
Object.assign(global, { fetch, Headers, Request, Response });

/** Answers requests with `replies` in order, and returns the list of the sent requests. */
function mockXmlHttpRequest(...replies) {
  const requests = [];
  global.XMLHttpRequest = class {
    headers = {};
    open() {}
    abort() {}
    getResponseHeader = name => SERVER_HEADERS[name];
    setRequestHeader(name, value) {
      this.headers[name.toLowerCase()] = value;
    }
    send(body) {
      requests.push({ authorization: this.headers.authorization, body });
      Object.assign(this, replies.shift()).onload();
    }
  };
  return requests;
}

function createAuthorizedApi() {
  const tokens = new AccessTokens({
    initialToken: 'expired',
    publicApi: { POST: async () => ({ data: { accessToken: 'new' }, response: { ok: true } }) },
    readRefreshToken: async () => 'refresh',
  });
  return new Transport(createMemoryServices('https://kingpost.example'), tokens).api;
}

test('a request is repeated with its body after a 401', async () => {
  const requests = mockXmlHttpRequest(
    { status: 401, responseText: '{}' },
    { status: 200, responseText: '{}' },
  );
  await createAuthorizedApi().PATCH('/me', { body: { name: 'Zoë' } });
  expect(requests).toEqual([
    { authorization: 'Bearer expired', body: '{"name":"Zoë"}' },
    { authorization: 'Bearer new', body: '{"name":"Zoë"}' },
  ]);
});

test('a reply keeps its non-ASCII text', async () => {
  mockXmlHttpRequest({ status: 200, responseText: '{"name":"Zoë 李 🔨"}' });
  expect(await unwrapReply(createAuthorizedApi().GET('/me'))).toEqual({ name: 'Zoë 李 🔨' });
});

test('a reply without a body succeeds', async () => {
  mockXmlHttpRequest({ status: 204, responseText: '' });
  expect(await unwrapReply(createAuthorizedApi().GET('/health'))).toBeUndefined();
});
