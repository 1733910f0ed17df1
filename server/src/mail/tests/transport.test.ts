import { execFileSync } from 'node:child_process';
import { describe, expect, test } from 'vitest';
import { createSmtpError, createTestTransport, startSmtpServer } from '../../testing/smtpServer.js';
import { isRecipientRefusal } from '../replyCodes.js';

const PASSWORD = 'p@ss/word 1';
const MESSAGE = { to: 'pat@example.com', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' };
/** Reaches the test's server, and does not count as loopback. */
const REMOTE_HOST = '0.0.0.0';
const NO_STARTTLS = { disabledCommands: ['STARTTLS'] };

/** A private key and its self-signed certificate, in one PEM text. */
const pem = execFileSync(
  'openssl',
  `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=test -addext subjectAltName=IP:${REMOTE_HOST}`.split(
    ' ',
  ),
  { encoding: 'utf8', stdio: 'pipe' },
);

/** Starts a server that requires a login, and would accept it without TLS. */
async function setUpLogin(serverOptions) {
  const logins = [];
  const { port, messages } = await startSmtpServer({
    key: pem,
    cert: pem,
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth({ username, password }, session, callback) {
      logins.push({ username, isEncrypted: session.secure });
      if (password === PASSWORD) callback(null, { user: username });
      else callback(createSmtpError('535 5.7.8 Bad credentials'));
    },
    ...serverOptions,
  });
  function sendMessage({
    host = REMOTE_HOST,
    password = PASSWORD,
    isTrusted = true,
    query = {},
  } = {}) {
    const scheme = serverOptions.secure ? 'smtps' : 'smtp';
    const parameters = new URLSearchParams({ ...query, ...(isTrusted && { 'tls.ca': pem }) });
    const url = `${scheme}://dana:${encodeURIComponent(password)}@${host}:${port}?${parameters}`;
    return createTestTransport(url).send(MESSAGE);
  }
  return { logins, messages, sendMessage };
}

describe.each([
  ['STARTTLS', {}],
  ['implicit TLS', { secure: true }],
])('with %s', (_, serverOptions) => {
  test('the login is encrypted and the message arrives', async () => {
    const { logins, messages, sendMessage } = await setUpLogin(serverOptions);
    await sendMessage();
    expect(logins).toEqual([{ username: 'dana', isEncrypted: true }]);
    expect(messages).toMatchObject([{ subject: 'Hello' }]);
  });

  test('a wrong password is a failure that is retried', async () => {
    const { sendMessage } = await setUpLogin(serverOptions);
    const error = await sendMessage({ password: 'wrong' }).catch(reason => reason);
    expect([error.code, isRecipientRefusal(error)]).toEqual(['EAUTH', false]);
  });

  test('a server with an untrusted certificate gets no login', async () => {
    const { logins, sendMessage } = await setUpLogin(serverOptions);
    await expect(sendMessage({ isTrusted: false })).rejects.toThrow('self-signed certificate');
    expect(logins).toEqual([]);
  });
});

describe('without TLS', () => {
  test.each([{}, { requireTLS: false }, { ignoreTLS: true }])(
    'a remote server gets no login, with the URL options %j',
    async query => {
      const { logins, sendMessage } = await setUpLogin(NO_STARTTLS);
      await expect(sendMessage({ query })).rejects.toMatchObject({ code: 'ETLS' });
      expect(logins).toEqual([]);
    },
  );

  test('a server on loopback gets the login', async () => {
    const { logins, sendMessage } = await setUpLogin(NO_STARTTLS);
    await sendMessage({ host: '127.0.0.1' });
    expect(logins).toEqual([{ username: 'dana', isEncrypted: false }]);
  });
});
