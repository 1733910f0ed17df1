const OPEN_XML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

/** Each of these is a ZIP or Compound File container, whose signature may not tell them apart. */
export const officeMimesByExtension = new Map([
  ['doc', 'application/msword'],
  ['dot', 'application/msword'],
  ['docx', `${OPEN_XML}.wordprocessingml.document`],
  ['dotx', `${OPEN_XML}.wordprocessingml.template`],
  ['docm', 'application/vnd.ms-word.document.macroenabled.12'],
  ['dotm', 'application/vnd.ms-word.template.macroenabled.12'],
  ['xls', 'application/vnd.ms-excel'],
  ['xlt', 'application/vnd.ms-excel'],
  ['xla', 'application/vnd.ms-excel'],
  ['xlsx', `${OPEN_XML}.spreadsheetml.sheet`],
  ['xltx', `${OPEN_XML}.spreadsheetml.template`],
  ['xlsm', 'application/vnd.ms-excel.sheet.macroenabled.12'],
  ['xltm', 'application/vnd.ms-excel.template.macroenabled.12'],
  ['xlsb', 'application/vnd.ms-excel.sheet.binary.macroenabled.12'],
  ['xlam', 'application/vnd.ms-excel.addin.macroenabled.12'],
  ['ppt', 'application/vnd.ms-powerpoint'],
  ['pot', 'application/vnd.ms-powerpoint'],
  ['pps', 'application/vnd.ms-powerpoint'],
  ['pptx', `${OPEN_XML}.presentationml.presentation`],
  ['potx', `${OPEN_XML}.presentationml.template`],
  ['ppsx', `${OPEN_XML}.presentationml.slideshow`],
  ['pptm', 'application/vnd.ms-powerpoint.presentation.macroenabled.12'],
  ['potm', 'application/vnd.ms-powerpoint.template.macroenabled.12'],
  ['ppsm', 'application/vnd.ms-powerpoint.slideshow.macroenabled.12'],
  ['ppam', 'application/vnd.ms-powerpoint.addin.macroenabled.12'],
  ['odt', `${OPEN_DOCUMENT}.text`],
  ['ott', `${OPEN_DOCUMENT}.text-template`],
  ['ods', `${OPEN_DOCUMENT}.spreadsheet`],
  ['ots', `${OPEN_DOCUMENT}.spreadsheet-template`],
  ['odp', `${OPEN_DOCUMENT}.presentation`],
  ['otp', `${OPEN_DOCUMENT}.presentation-template`],
  ['odg', `${OPEN_DOCUMENT}.graphics`],
  ['otg', `${OPEN_DOCUMENT}.graphics-template`],
]);

export const mimesByExtension = new Map([
  ['pdf', 'application/pdf'],
  ['jpg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
  ['gif', 'image/gif'],
  ['heic', 'image/heic'],
  ['avif', 'image/avif'],
  ['tif', 'image/tiff'],
  ...officeMimesByExtension,
  ['rtf', 'application/rtf'],
  ['txt', 'text/plain'],
  ['csv', 'text/csv'],
]);

export const extensionAliases = new Map([
  ['jpeg', 'jpg'],
  ['apng', 'png'],
  ['heif', 'heic'],
  ['tiff', 'tif'],
]);

/** The MIME type of every accepted extension. The app checks picked files against it. */
export const acceptedFileTypes = Object.fromEntries([
  ...mimesByExtension,
  ...[...extensionAliases].map(
    ([alias, extension]) => [alias, mimesByExtension.get(extension)] as const,
  ),
]);
