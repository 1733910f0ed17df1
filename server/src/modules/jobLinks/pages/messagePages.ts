import type { HttpError } from '../../../http/errors.js';
import { renderHtml } from '../../../pages/layout.js';

/** Explains a refused request. `jobPath` leads back, unless the link itself has ended. */
export function renderErrorPage({ details }: HttpError, jobPath: string): string {
  if (details.code === 'job_link_ended') {
    return renderHtml({
      heading: 'This job link has ended',
      paragraphs: [details.userMessage],
      footnote: 'If you have a newer text or e-mail, use the link in that one.',
    });
  }
  const isMissing = details.code === 'not_found';
  return renderHtml({
    heading: isMissing ? 'This is no longer on your list' : 'That didn’t go through',
    paragraphs: [isMissing ? 'It was removed, or given to someone else.' : details.userMessage],
    button: { label: 'Back to your work', url: jobPath },
  });
}

export function renderStopMailPage(): string {
  return renderHtml({
    heading: 'Stop e-mails about this job?',
    paragraphs: ['You will no longer hear by e-mail about new work, moved dates or reminders.'],
    submitLabel: 'Stop e-mails',
    footnote: 'Your job link keeps working.',
  });
}

export function renderMailStoppedPage(restartUrl: string | undefined): string {
  return renderHtml({
    heading: 'E-mails are stopped',
    paragraphs: ['You will get no more e-mails about this job.'],
    ...(restartUrl && { submitLabel: 'Start them again', submitUrl: restartUrl }),
  });
}
