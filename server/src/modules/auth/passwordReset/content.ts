import type { Config } from '../../../config.js';
import type { MailMessage } from '../../../mail/transport.js';
import { renderHtml, renderText, type PageContent } from '../../../pages/layout.js';

export function createResetMail(
  { publicUrl }: Config,
  { email, name }: { email: string; name: string },
  token: string,
): MailMessage {
  const content: PageContent = {
    heading: 'Reset your password',
    paragraphs: [
      `Hi ${name},`,
      'Open this link on your phone to choose a new Kingpost password. It works once, for one hour.',
    ],
    button: { label: 'Choose a new password', url: `${publicUrl}/reset-password/${token}` },
    footnote: "Didn't ask for this? Ignore this e-mail and your password stays the same.",
  };
  return {
    to: email,
    subject: 'Reset your Kingpost password',
    text: renderText(content),
    html: renderHtml(content),
  };
}

/** For a sign-up with an address that an unconfirmed account holds. */
export function createTakeoverMail(
  { publicUrl }: Config,
  email: string,
  token: string,
): MailMessage {
  const content: PageContent = {
    heading: 'Finish creating your account',
    paragraphs: [
      'A Kingpost account uses this address, but has never confirmed it.',
      "Open this link on your phone. If the account is yours, you can choose a new password. If it isn't, you can take the address over and start fresh. The link works once, for one hour.",
    ],
    button: { label: 'Continue', url: `${publicUrl}/reset-password/${token}` },
    footnote: "Didn't try to sign up? You can ignore this e-mail.",
  };
  return {
    to: email,
    subject: 'Finish creating your Kingpost account',
    text: renderText(content),
    html: renderHtml(content),
  };
}

export function renderResetPage({ appLinkPrefix }: Config, token: string): string {
  return renderHtml({
    heading: 'Reset your password',
    paragraphs: ["You'll choose your new password in the Kingpost app."],
    button: { label: 'Open Kingpost', url: `${appLinkPrefix}reset-password/${token}` },
    footnote: 'On a computer? Open the e-mail on the phone that has Kingpost.',
  });
}

export function renderExpiredResetPage(): string {
  return renderHtml({
    heading: 'This link has expired',
    paragraphs: [
      'A reset link works once, for one hour.',
      'To get a new one, open Kingpost and tap “Forgot password?”.',
    ],
  });
}
