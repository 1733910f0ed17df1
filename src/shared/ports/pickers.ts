/** A temporary file that the user chose. Move it with `FileStore.importFile` before keeping it. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
}

/** Both pickers resolve an empty array when the user cancels. */
export interface PhotoPicker {
  pickPhotos(limit: number): Promise<PickedFile[]>;
}

export interface DocumentPicker {
  pickDocuments(options: { isMultiple: boolean }): Promise<PickedFile[]>;
}
