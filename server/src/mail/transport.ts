import nodemailer from 'nodemailer';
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
