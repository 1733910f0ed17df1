/** A temporary file that the user chose. Move it with `FileStore.importFile` before keeping it. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
}

export interface PhotoSelection {
  photos: PickedFile[];
  /** The selected photos that the system could not supply, such as those only in iCloud. */
  unavailableCount: number;
}

/** Both pickers resolve no files when the user cancels. */
export interface PhotoPicker {
  pickPhotos(limit: number): Promise<PhotoSelection>;
}

export interface DocumentPicker {
  pickDocuments(options: { isMultiple: boolean }): Promise<PickedFile[]>;
}
