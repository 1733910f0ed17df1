import { createValidationError } from '../../http/errors.js';
import { getReadableMediaIds, type ParentRow } from './parents.js';

type Message = ParentRow<'post' | 'comment'>;

function isBlankForClients(message: Message): boolean {
  return (
    message.visibility === 'everyone' &&
    message.text === '' &&
    getReadableMediaIds(message, 'client').length === 0
  );
}

/** Throws 400 when a write leaves a post or comment with nothing that a client could read. */
export function assertNotBlankForClients(message: Message, previous?: Message): void {
  if (isBlankForClients(message) && !(previous && isBlankForClients(previous))) {
    throw createValidationError(
      'mediaIds',
      'text is empty and mediaIds contains only team-only files, but visibility is "everyone"',
      'This holds only team-only files, so a client would see it empty. Add a note or another file.',
    );
  }
}
