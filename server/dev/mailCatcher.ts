import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import escapeHtml from 'escape-html';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../src/mail/transport.js';
import { renderHtml } from '../src/pages/layout.js';

const LOOPBACK_HOST = '127.0.0.1';

function renderIndex(messages: MailMessage[]): string {
  return renderHtml({
    heading: 'Caught mail',
    paragraphs:
      messages.length === 0 ? ['Nothing yet. Invite someone, then reload this page.'] : [],
    links: messages
      .map(({ subject, to }, index) => ({
        label: subject,
        detail: `To ${to}`,
        url: `/messages/${index}`,
      }))
      .reverse(),
    footnote: 'The development server delivers every e-mail here.',
  });
}

/** Starts an SMTP server that keeps messages in memory, and a page on `pagePort` that shows them. */
export async function startMailCatcher(pagePort: number): Promise<{ smtpUrl: string }> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo.map(recipient => recipient.address).join(', ');
        messages.push({ to, subject, text, html: html || escapeHtml(text) });
        callback();
      }, callback);
    },
  });
  const smtpListener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(smtpListener, 'listening');

  const page = express();
  page.get('/', (_request, response) => void response.send(renderIndex(messages)));
  page.get('/messages', (_request, response) => void response.json(messages));
  page.get(
    '/messages/:index',
    (request, response) => void response.send(messages[Number(request.params.index)]?.html),
  );
  await once(page.listen(pagePort, LOOPBACK_HOST), 'listening');

  return { smtpUrl: `smtp://${LOOPBACK_HOST}:${(smtpListener.address() as AddressInfo).port}` };
}
