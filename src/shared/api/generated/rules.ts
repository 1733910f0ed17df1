// Generated from server/openapi.json by `npm run generate`.

export const fileTypes = {
  "pdf": "application/pdf",
  "jpg": "image/jpeg",
  "png": "image/png",
  "webp": "image/webp",
  "gif": "image/gif",
  "heic": "image/heic",
  "doc": "application/msword",
  "xls": "application/vnd.ms-excel",
  "ppt": "application/vnd.ms-powerpoint",
  "docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
  "txt": "text/plain",
  "csv": "text/csv",
  "jpeg": "image/jpeg",
  "apng": "image/png",
  "heif": "image/heic"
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
