import nodemailer from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../config.js';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailTransport {
  send(message: MailMessage): Promise<void>;
}

export function createSmtpTransport({ smtpUrl, mailFrom }: Config): MailTransport {
  const transporter = nodemailer.createTransport(smtpUrl, { from: mailFrom });
  return {
    async send(message) {
      await transporter.sendMail(message);
    },
  };
}

const permanentFailureSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z.number().min(500),
});

/** Whether the SMTP server refused the recipient or the message with a 5xx reply. */
export function isPermanentFailure(error: unknown): boolean {
  return permanentFailureSchema.safeParse(error).success;
}
