// Generated from server/openapi.json by `npm run generate`.

export const fileTypes = {
  "pdf": "application/pdf",
  "jpg": "image/jpeg",
  "png": "image/png",
  "webp": "image/webp",
  "gif": "image/gif",
  "heic": "image/heic",
  "avif": "image/avif",
  "tif": "image/tiff",
  "doc": "application/msword",
  "dot": "application/msword",
  "docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  "dotx": "application/vnd.openxmlformats-officedocument.wordprocessingml.template",
  "docm": "application/vnd.ms-word.document.macroenabled.12",
  "dotm": "application/vnd.ms-word.template.macroenabled.12",
  "xls": "application/vnd.ms-excel",
  "xlt": "application/vnd.ms-excel",
  "xla": "application/vnd.ms-excel",
  "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "xltx": "application/vnd.openxmlformats-officedocument.spreadsheetml.template",
  "xlsm": "application/vnd.ms-excel.sheet.macroenabled.12",
  "xltm": "application/vnd.ms-excel.template.macroenabled.12",
  "xlsb": "application/vnd.ms-excel.sheet.binary.macroenabled.12",
  "xlam": "application/vnd.ms-excel.addin.macroenabled.12",
  "ppt": "application/vnd.ms-powerpoint",
  "pot": "application/vnd.ms-powerpoint",
  "pps": "application/vnd.ms-powerpoint",
  "pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
  "potx": "application/vnd.openxmlformats-officedocument.presentationml.template",
  "ppsx": "application/vnd.openxmlformats-officedocument.presentationml.slideshow",
  "pptm": "application/vnd.ms-powerpoint.presentation.macroenabled.12",
  "potm": "application/vnd.ms-powerpoint.template.macroenabled.12",
  "ppsm": "application/vnd.ms-powerpoint.slideshow.macroenabled.12",
  "ppam": "application/vnd.ms-powerpoint.addin.macroenabled.12",
  "odt": "application/vnd.oasis.opendocument.text",
  "ott": "application/vnd.oasis.opendocument.text-template",
  "ods": "application/vnd.oasis.opendocument.spreadsheet",
  "ots": "application/vnd.oasis.opendocument.spreadsheet-template",
  "odp": "application/vnd.oasis.opendocument.presentation",
  "otp": "application/vnd.oasis.opendocument.presentation-template",
  "odg": "application/vnd.oasis.opendocument.graphics",
  "otg": "application/vnd.oasis.opendocument.graphics-template",
  "rtf": "application/rtf",
  "txt": "text/plain",
  "csv": "text/csv",
  "jpeg": "image/jpeg",
  "apng": "image/png",
  "heif": "image/heic",
  "tiff": "image/tiff"
} as const;
export const limits = {
  "userNameLength": 80,
  "emailLength": 254,
  "passwordMinLength": 8,
  "passwordLength": 256,
  "projectNameLength": 80,
  "siteLabelLength": 120,
  "labelNameLength": 40,
  "labelCount": 100,
  "memberCount": 200,
  "contactCount": 200,
  "tradeLength": 40,
  "phoneLength": 40,
  "siteNotesLength": 2000,
  "answerNoteLength": 500,
  "dailyInviteCount": 200,
  "unconfirmedDailyInviteCount": 10,
  "unconfirmedDailyMailCount": 10,
  "unconfirmedStorageMegabytes": 500,
  "postTextLength": 10000,
  "commentTextLength": 2000,
  "taskTitleLength": 120,
  "taskNotesLength": 10000,
  "batchTaskCount": 200,
  "batchReasonLength": 200,
  "dayOffCount": 200,
  "tagLength": 40,
  "tagCount": 20,
  "optionCount": 12,
  "optionNameLength": 80,
  "optionDetailLength": 200,
  "priceCents": 99999999999,
  "addedDayCount": 365,
  "companyNameLength": 80,
  "attachedPhotoCount": 10,
  "attachedDocumentCount": 10,
  "fileNameLength": 120,
  "captionLength": 300,
  "versionNoteLength": 500,
  "sheetCount": 500,
  "sheetNumberLength": 40,
  "sheetTitleLength": 120,
  "searchedPageCount": 5000,
  "searchQueryLength": 200,
  "fileBytes": 52428800,
  "imagePixels": 250000000,
  "jsonBodyBytes": 262144
} as const;
export const permissions = {
  "editText": {
    "pro": "own",
    "team": "own",
    "client": "own"
  },
  "editTask": {
    "pro": "any",
    "team": "any",
    "client": "own"
  },
  "assignTask": {
    "pro": "any",
    "team": "any",
    "client": "none"
  },
  "assignSelf": {
    "pro": "any",
    "team": "any",
    "client": "own"
  },
  "setOptionPrice": {
    "pro": "any",
    "team": "any",
    "client": "none"
  },
  "writeChangeOrder": {
    "pro": "any",
    "team": "none",
    "client": "none"
  },
  "answerChangeOrder": {
    "pro": "any",
    "team": "none",
    "client": "assigned"
  },
  "setVisibility": {
    "pro": "any",
    "team": "own",
    "client": "none"
  },
  "widenLockedAudience": {
    "pro": "any",
    "team": "none",
    "client": "none"
  },
  "changeTaskStatus": {
    "pro": "any",
    "team": "any",
    "client": "assigned"
  },
  "approveSelection": {
    "pro": "any",
    "team": "assigned",
    "client": "assigned"
  },
  "reviewFix": {
    "pro": "any",
    "team": "none",
    "client": "none"
  },
  "reopenSelection": {
    "pro": "any",
    "team": "any",
    "client": "none"
  },
  "manageItem": {
    "pro": "any",
    "team": "own",
    "client": "own"
  },
  "correctSheet": {
    "pro": "any",
    "team": "none",
    "client": "none"
  },
  "readContactDetails": {
    "pro": "any",
    "team": "any",
    "client": "none"
  },
  "answerDates": {
    "pro": "assigned",
    "team": "assigned",
    "client": "assigned"
  },
  "shareWithTrades": {
    "pro": "any",
    "team": "none",
    "client": "none"
  },
  "readVersionHistory": {
    "pro": "any",
    "team": "any",
    "client": "none"
  },
  "manageProject": {
    "pro": "any",
    "team": "none",
    "client": "none"
  }
} as const;
