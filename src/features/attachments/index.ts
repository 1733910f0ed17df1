export { AttachmentButtons } from './components/AttachmentButtons';
export { AttachmentList } from './components/AttachmentList';
export { AttachmentMenu } from './components/AttachmentMenu';
export { AttachmentTray } from './components/AttachmentTray';
export { HiddenFilesNotice } from './components/HiddenFilesNotice';
export {
  createDraftAttachment,
  createUploadChanges,
  type DraftAttachment,
} from './domain/draftAttachments';
export { findHiddenFilesWarning } from './domain/hiddenFiles';
export { useAttachmentEditor, type AttachmentEditor } from './hooks/useAttachmentEditor';
