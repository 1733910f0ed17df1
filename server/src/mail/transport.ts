import { isIPv4 } from 'node:net';
import nodemailer from 'nodemailer';
import type { Config } from '../config.js';

const CONNECTION_TIMEOUT_MS = 15_000;
const INACTIVITY_TIMEOUT_MS = 30_000;

export interface MailAttachment {
  /** The blob is read at each attempt. One that was removed in the meantime is left out. */
  blobKey: string;
  fileName: string;
  mime: string;
  /** Makes the attachment inline. The HTML refers to it as `cid:<contentId>`. */
  contentId?: string;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: MailAttachment[];
}

/** A message whose attachments are resolved to files. */
export interface OutgoingMail extends Omit<MailMessage, 'attachments'> {
  attachments: { path: string; filename: string; contentType: string; cid?: string }[];
}

export interface MailTransport {
  send(message: OutgoingMail, signal: AbortSignal): Promise<void>;
}

function isLoopbackHost(hostname: string): boolean {
  return isIPv4(hostname) ? hostname.startsWith('127.') : ['localhost', '[::1]'].includes(hostname);
}

export function createSmtpTransport({ smtpUrl, mailFrom }: Config): MailTransport {
  const url = new URL(smtpUrl);
  // Without this, whoever removes STARTTLS from the server's greeting receives the password.
  if (url.username && !isLoopbackHost(url.hostname)) url.searchParams.set('requireTLS', 'true');
  const transporter = nodemailer.createTransport(
    {
      url: url.href,
      dnsTimeout: CONNECTION_TIMEOUT_MS,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: INACTIVITY_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return {
    async send(message, signal) {
      // A variable, because @types/nodemailer lacks the `signal` option.
      const options = { ...message, signal };
      await transporter.sendMail(options);
    },
  };
}
