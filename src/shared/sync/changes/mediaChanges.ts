import { unwrapReply } from '../../api/client';
import type { Schemas, Visibility } from '../../api/types';
import { preserveExtension } from '../../files/fileNames';
import { createLocalMediaRow } from '../../files/localMediaRow';
import type { LocalFile } from '../../ports/fileStore';
import { createRowRequest, type ChangeHandler } from './handler';

export interface MediaChangeBodies {
  'media.upload': {
    file: LocalFile;
    roomId?: string;
    categoryId?: string;
    visibility?: Visibility;
    isAttachment?: boolean;
    pin?: Schemas['Pin'];
    caption?: string;
  };
  'media.update': Schemas['UpdateMedia'];
  'media.delete': null;
  'media.addVersion': {
    file: LocalFile;
    newName?: string;
    versionNote?: string;
    base?: Schemas['MediaBase'];
  };
  'media.copy': Schemas['TransferMedia'];
  'media.move': Schemas['TransferMedia'];
}

function applyPlanChoice(sheetSet: Schemas['SheetSet'] | null, isPlan: boolean | undefined) {
  if (isPlan === false) return null;
  if (!isPlan || sheetSet?.status === 'ready') return sheetSet;
  return { items: [], earlierItems: [], ...sheetSet, status: 'pending' as const, failure: null };
}

export const mediaChangeHandlers: {
  [Type in keyof MediaChangeBodies]: ChangeHandler<'media', MediaChangeBodies[Type]>;
} = {
  'media.upload': {
    collection: 'media',
    effect: 'create',
    relatedCollections: [],
    getTitle: () => 'New file',
    listTypedTexts: body => [body.caption],
    send({ file, ...options }, { transport, projectId, rowId, headers, signal, onProgress }) {
      const optionFields = Object.fromEntries(
        Object.entries({ ...options, takenAt: file.takenAt })
          .filter(([, value]) => value !== undefined)
          .map(([name, value]) => [
            name,
            typeof value === 'string' ? value : JSON.stringify(value),
          ]),
      );
      const fields = { projectId, id: rowId, fileName: file.name, ...optionFields };
      return transport.upload({
        route: '/media',
        path: file.path,
        fields,
        headers,
        signal,
        onProgress,
      });
    },
    apply: (row, { file, ...options }, { rowId, projectId, userId, createdAt }) =>
      row ?? {
        ...createLocalMediaRow(file, { id: rowId, projectId, uploaderId: userId, createdAt }),
        ...options,
      },
    getLocalFile: body => body.file,
  },
  'media.update': {
    collection: 'media',
    effect: 'update',
    relatedCollections: [],
    getTitle: body => (body.fileName ? 'Renamed file' : 'Edited file'),
    listTypedTexts: body => [body.fileName, body.caption ?? undefined],
    send: (body, context) =>
      unwrapReply(context.api.PATCH('/media/{id}', { ...createRowRequest(context), body })),
    apply: (row, { fileName, isPlan, base: _base, ...fields }) =>
      row && {
        ...row,
        ...fields,
        sheetSet: applyPlanChoice(row.sheetSet, isPlan),
        fileName: fileName ? preserveExtension(row.fileName, fileName) : row.fileName,
      },
  },
  'media.delete': {
    collection: 'media',
    effect: 'delete',
    relatedCollections: [],
    getTitle: () => 'Deleted file',
    send: (_body, context) =>
      unwrapReply(context.api.DELETE('/media/{id}', createRowRequest(context))),
    apply: () => undefined,
  },
  'media.addVersion': {
    collection: 'media',
    effect: 'update',
    relatedCollections: [],
    getTitle: () => 'New file version',
    listTypedTexts: body => [body.versionNote],
    send: ({ file, base, ...fields }, { transport, rowId, headers, signal, onProgress }) =>
      transport.upload({
        route: `/media/${rowId}/versions`,
        path: file.path,
        fields: { ...fields, fileName: file.name, ...(base && { base: JSON.stringify(base) }) },
        headers,
        signal,
        onProgress,
      }),
    // The server numbers the versions, so the row shows the current one until it has the new one.
    apply: row => row,
    getLocalFile: body => body.file,
  },
  'media.copy': {
    collection: 'media',
    effect: 'update',
    relatedCollections: [],
    getTitle: () => 'Copied file',
    send: (body, context) =>
      unwrapReply(context.api.POST('/media/{id}/copy', { ...createRowRequest(context), body })),
    apply: row => row,
  },
  'media.move': {
    collection: 'media',
    effect: 'update',
    relatedCollections: [],
    getTitle: () => 'Moved file',
    send: (body, context) =>
      unwrapReply(context.api.POST('/media/{id}/move', { ...createRowRequest(context), body })),
    // The file stays, marked as waiting, so that it is in one of the two projects at every moment.
    apply: row => row,
  },
};
