import type { Config } from '../../config.js';
import { renderHtml } from '../../pages/layout.js';

/** Update this text with any change to what the server stores, shares or deletes. */
const SECTIONS = [
  {
    heading: 'Your account',
    paragraphs: [
      'We store your name, your e-mail address and whether you have confirmed it, your profile photo, any phone number, company name and logo that you add, your notification settings and quiet hours, and when each of your sessions was last used. Your password is stored only as a hash. For a passkey we store its public key; your face or fingerprint never leaves your phone.',
    ],
  },
  {
    heading: 'Your projects',
    paragraphs: [
      'We store what members add: project details and site notes, posts, comments, tasks, photos and files, and decisions and change orders with their prices and the name of who approved them. Each is stored with who added it and when. A task’s history records who changed what, when and why. We also store your Inbox, and how far you have read. When a post notifies the clients, it shows which of them have seen it, and when.',
      'A photo keeps the date it was taken. Its location and other camera data are removed. Text is read from PDFs on this server, to name plan sheets and to search documents.',
    ],
  },
  {
    heading: 'People without an account',
    paragraphs: [
      'An invite stores the invited e-mail address. A project’s Pro can also type in a trade contact’s name, trade, phone number and e-mail address, and we store what that contact sends back through their job link. Every e-mail to a contact has a link that stops them. Removing a contact erases their trade, phone number and e-mail address; their name stays on their work. Kingpost does not read your phone’s address book or its location.',
    ],
  },
  {
    heading: 'Who can see it',
    paragraphs: [
      'A project’s members see its content and who its members are. Members see each other’s e-mail addresses and phone numbers. Clients do not see what is marked “Team only”, site notes, or the contact details of team members and trades. Members can save and export what they can see, and their phones keep a copy for use without signal.',
      'Three kinds of link work without signing in, for anyone who has them. A file link opens one file for an hour. A job link shows a contact their tasks, the files shared with trades, the site address, and a Pro’s name, company and phone number. A calendar link shows your dated tasks and their site addresses to a calendar app and the company that runs it. Making a new job link or calendar link ends the earlier one.',
      'Whoever runs this server can reach its data and backups. E-mails, such as confirmations, invites, reminders and weekly updates with their photos, pass through their e-mail provider. Kingpost has no advertising, analytics or tracking, and does not sell your data.',
    ],
  },
  {
    heading: 'Logs',
    paragraphs: [
      'The server logs the kind of each request and its result. It holds IP addresses in memory to limit abuse, and does not save them. The app’s diagnostic log stays on your phone unless you share it.',
    ],
  },
  {
    heading: 'Deleting your data',
    paragraphs: [
      'A deleted project, post, task or file can be restored for 30 days, and is then erased.',
      'To delete your account, open Account in the app and choose Delete account. That erases your e-mail address, name, phone number, company name and logo, password, profile photo, passkeys, sessions, calendar link and Inbox, and removes you from your projects. What you added stays with each project under “Former member”. Your name stays on decisions and change orders that you answered or reopened, and wherever someone typed it. Backups keep erased data until they are deleted.',
    ],
  },
];

export function renderPrivacyPage({ publicUrl, mailFrom }: Config): string {
  return renderHtml({
    heading: 'Privacy policy',
    paragraphs: [
      `This page says what the Kingpost server at ${new URL(publicUrl).host} stores about you, and who can see it. It is used only to run your projects.`,
    ],
    sections: [
      ...SECTIONS,
      {
        heading: 'Questions',
        paragraphs: [
          `To ask about your data, or to have it corrected or erased, write to ${mailFrom}.`,
        ],
      },
    ],
  });
}
