export const mimesByExtension = new Map([
  ['pdf', 'application/pdf'],
  ['jpg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
  ['gif', 'image/gif'],
  ['heic', 'image/heic'],
  ['doc', 'application/msword'],
  ['xls', 'application/vnd.ms-excel'],
  ['ppt', 'application/vnd.ms-powerpoint'],
  ['docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['pptx', 'application/vnd.openxmlformats-officedocument.presentationml.presentation'],
  ['txt', 'text/plain'],
  ['csv', 'text/csv'],
]);

export const extensionAliases = new Map([
  ['jpeg', 'jpg'],
  ['apng', 'png'],
  ['heif', 'heic'],
]);

/** The MIME type of every accepted extension. The app checks picked files against it. */
export const acceptedFileTypes = Object.fromEntries([
  ...mimesByExtension,
  ...[...extensionAliases].map(
    ([alias, extension]) => [alias, mimesByExtension.get(extension)] as const,
  ),
]);
