import type { Visibility } from '../../api/types';
import type { LocalFile } from '../../ports/fileStore';
import type { ChangeHandler } from './handler';

export interface MediaChangeBodies {
  'media.upload': {
    file: LocalFile;
    roomId?: string;
    categoryId?: string;
    visibility?: Visibility;
    isAttachment?: boolean;
  };
}

export const mediaChangeHandlers: {
  [Type in keyof MediaChangeBodies]: ChangeHandler<'media', MediaChangeBodies[Type]>;
} = {
  'media.upload': {
    collection: 'media',
    effect: 'create',
    relatedCollections: [],
    send({ file, ...options }, { transport, projectId, rowId, headers, signal, onProgress }) {
      const optionFields = Object.fromEntries(
        Object.entries(options).map(([name, value]) => [name, String(value)]),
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
        id: rowId,
        projectId,
        uploaderId: userId,
        createdAt,
        fileName: file.name,
        mime: file.mime,
        sizeBytes: file.sizeBytes,
        kind: file.mime.startsWith('image/') ? 'photo' : 'document',
        width: file.width ?? null,
        height: file.height ?? null,
        roomId: null,
        categoryId: null,
        visibility: 'everyone',
        versionNumber: 1,
        hasThumbnail: false,
        isAttachment: false,
        isLocked: false,
        localFile: file,
        ...options,
      },
    getLocalFile: body => body.file,
  },
};
