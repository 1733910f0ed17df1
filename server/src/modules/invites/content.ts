import type { Config } from '../../config.js';
import type { MailMessage } from '../../mail/transport.js';
import { renderMailBody, type Company, type PageContent } from '../../pages/layout.js';
import type { Role } from '../../policy.js';
import type { InvitePreview } from './schemas.js';

export const INVITE_LIFETIME_DAYS = 7;
export const NEW_INVITE_ADVICE = 'Ask the project owner for a new invite';

interface InviteSummary {
  projectName: string;
  inviterName: string;
  role: Role;
}

const roleIntroductions: Record<Role, string> = {
  pro: 'As a Pro, you can run the project: post, assign tasks, manage documents and invite people.',
  team: 'As part of the team, you can post updates and photos, complete tasks and open the plans on site.',
  client:
    'As the client, you can follow the work in photos, make your selections and ask questions, all in one place.',
};

const unavailableHeadings = {
  expired: 'This invite has expired',
  revoked: 'This invite was withdrawn',
  replaced: 'This link was replaced',
  unknown: "This link isn't an invite",
};

function createHeading({ inviterName, projectName }: InviteSummary): string {
  return `${inviterName} invited you to ${projectName}`;
}

export function createInviteMail(
  invite: InviteSummary,
  to: string,
  url: string,
  company?: Company,
): MailMessage {
  const content: PageContent = {
    company,
    heading: createHeading(invite),
    paragraphs: [
      roleIntroductions[invite.role],
      `Open this invite on your phone, and join with ${to}.`,
    ],
    button: { label: 'Open the invite', url },
    footnote: `The link works for ${INVITE_LIFETIME_DAYS} days. If you weren't expecting it, you can ignore this e-mail.`,
  };
  return {
    to,
    subject: `${content.heading} on Kingpost`,
    ...renderMailBody(content),
  };
}

function listStoreLinks({ appStoreUrl, playStoreUrl }: Config) {
  return [
    { label: 'Get Kingpost for iPhone', detail: 'App Store', url: appStoreUrl },
    { label: 'Get Kingpost for Android', detail: 'Google Play', url: playStoreUrl },
  ].flatMap(({ url, ...link }) => (url ? { ...link, url } : []));
}

/** Returns the content of the page behind an invite link. `appUrl` opens the invite in the app. */
export function createInvitePage(
  preview: InvitePreview,
  appUrl: string,
  config: Config,
): PageContent {
  const button = { label: 'Open in Kingpost', url: appUrl };
  switch (preview.status) {
    case 'pending':
      return {
        heading: createHeading(preview),
        paragraphs: [roleIntroductions[preview.role], `This invite is for ${preview.maskedEmail}.`],
        links: listStoreLinks(config),
        button,
        footnote:
          'New to Kingpost? Install the app on your phone, then come back to this page. You can also choose “I have an invite” in the app and paste this link.',
      };
    case 'accepted':
      return {
        heading: 'This invite was already used',
        paragraphs: ['If that was you, your project is waiting in the app.'],
        button,
        footnote: `Not you? ${NEW_INVITE_ADVICE}.`,
      };
    default:
      return {
        heading: unavailableHeadings[preview.status],
        paragraphs: [NEW_INVITE_ADVICE],
        footnote: 'If you have a newer invite e-mail, use the link in that one.',
      };
  }
}
