import { Text } from '../../../shared/ui';
import type { MessageContent } from '../domain/message';

/** Fills a client's copy of a post or comment whose only files have become team-only. */
export function BlankMessageNote({ message }: { message: MessageContent }) {
  if (message.text !== '' || message.mediaIds.length > 0) return null;
  return <Text color="mutedText">File no longer available</Text>;
}
