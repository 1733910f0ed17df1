import { existsSync } from 'node:fs';
import { DAY_MS, MINUTE_MS, type Context } from '../context.js';
import { isRecipientRefusal } from './replyCodes.js';
import type { MailMessage, OutgoingMail } from './transport.js';

/** Parallel deliveries of one kind of mail, so that a stalled one does not delay the next. */
export const MAIL_CONCURRENCY = 4;
/** How long a message is retried after its first attempt. */
export const RETRY_PERIOD_MS = DAY_MS;

/** Ends a delivery to a server that replies too slowly, but never falls silent. */
const DELIVERY_TIMEOUT_MS = 2 * MINUTE_MS;
/** An aborted delivery can arrive twice, so a shutdown lets a healthy one finish. */
const SHUTDOWN_TIMEOUT_MS = 3000;

function resolveAttachments({ blobStore }: Context, message: MailMessage): OutgoingMail {
  const { to, subject, text, html, attachments = [] } = message;
  const files = attachments.map(({ blobKey, fileName, mime, contentId }) => ({
    path: blobStore.getPath(blobKey),
    filename: fileName,
    contentType: mime,
    cid: contentId,
  }));
  return { to, subject, text, html, attachments: files.filter(file => existsSync(file.path)) };
}

/** Makes one attempt. A `failed` message can be retried, and a `refused` one cannot. */
export async function deliverMail(
  context: Context,
  message: MailMessage,
): Promise<'sent' | 'failed' | 'refused'> {
  const { shutdownSignal } = context.backgroundTasks;
  if (shutdownSignal.aborted) return 'failed';
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), DELIVERY_TIMEOUT_MS);
  function shortenTimeout() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), SHUTDOWN_TIMEOUT_MS);
  }
  shutdownSignal.addEventListener('abort', shortenTimeout);
  try {
    await context.mailTransport.send(resolveAttachments(context, message), controller.signal);
    return 'sent';
  } catch (error) {
    const outcome = isRecipientRefusal(error) ? 'refused' : 'failed';
    context.logger.warn({ err: error, outcome }, 'SMTP delivery failed');
    return outcome;
  } finally {
    clearTimeout(timer);
    shutdownSignal.removeEventListener('abort', shortenTimeout);
  }
}
