export { AudienceLine } from './components/AudienceLine';
export { BlankMessageNote } from './components/BlankMessageNote';
export { MentionPicker } from './components/MentionPicker';
export { MessageInput } from './components/MessageInput';
export { MessageText } from './components/MessageText';
export { ThreadLayout } from './components/ThreadLayout';
export {
  createMessageContent,
  createMessageDraft,
  diffMessageContent,
  EMPTY_MESSAGE,
  hasContent,
} from './domain/message';
export { useCommentDraft } from './hooks/useCommentDraft';
export { useMentionInput } from './hooks/useMentionInput';
