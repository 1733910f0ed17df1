/** A file of the FileStore, with the name and type under which other apps receive it. */
export interface OutgoingFile {
  path: string;
  name: string;
  mime: string;
}

/** Opens the share sheet. Each method also resolves when the user dismisses it. */
export interface FileSharer {
  shareFile(file: OutgoingFile): Promise<void>;
  shareFiles(files: OutgoingFile[]): Promise<void>;
  shareLink(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface FileSaver {
  /** Saves a copy where the user chooses. `denied` means that the system refused the write. */
  saveFile(file: OutgoingFile): Promise<'saved' | 'cancelled' | 'denied'>;
}

export interface SystemViewer {
  /** `unsupported` means that no installed app opens the file's type. */
  openFile(file: OutgoingFile): Promise<'opened' | 'unsupported'>;
}
