import type { Config } from '../../../config.js';
import type { MailMessage } from '../../../mail/transport.js';
import { renderHtml, renderText, type PageContent } from '../../../pages/layout.js';

export const CONFIRMATION_LIFETIME_DAYS = 7;

const TAKEOVER_ADVICE =
  "Not you? Don't confirm. You can take this address over at any time by creating your own account with it.";

/** The message holds no text from the account, because anyone can make the server send it. */
export function createConfirmationMail(
  { publicUrl }: Config,
  email: string,
  token: string,
): MailMessage {
  const content: PageContent = {
    heading: 'Confirm your e-mail',
    paragraphs: [
      'Welcome to Kingpost. Confirm that this address is yours, so that you can invite your whole team and store all your photos and plans.',
      `The link works for ${CONFIRMATION_LIFETIME_DAYS} days.`,
    ],
    button: { label: 'Confirm my e-mail', url: `${publicUrl}/verify-email/${token}` },
    footnote: TAKEOVER_ADVICE,
  };
  return {
    to: email,
    subject: 'Confirm your e-mail for Kingpost',
    text: renderText(content),
    html: renderHtml(content),
  };
}

export function createConfirmationPage(accountName: string): PageContent {
  return {
    heading: 'Is this your account?',
    paragraphs: [`A Kingpost account with the name “${accountName}” uses this e-mail address.`],
    submitLabel: "Yes, it's mine",
    footnote: TAKEOVER_ADVICE,
  };
}

export const confirmedPage: PageContent = {
  heading: 'Your e-mail is confirmed',
  paragraphs: ["You're all set. You can close this page and go back to Kingpost."],
};

export const expiredConfirmationPage: PageContent = {
  heading: 'This link has expired',
  paragraphs: ['To get a new one, open Account in Kingpost and tap “Send again”.'],
};
