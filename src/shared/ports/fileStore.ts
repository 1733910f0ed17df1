/** A file in durable app storage that is not uploaded yet. */
export interface LocalFile {
  /** Relative to the file store's root. */
  path: string;
  name: string;
  mime: string;
  sizeBytes: number;
  width?: number;
  height?: number;
  /** A photo's capture time in ISO notation. Without an offset it is in the project's zone. */
  takenAt?: string;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface UploadRequest extends TransferRequest {
  fields: Record<string, string>;
}

export interface DownloadRequest extends TransferRequest {
  /** Throws if the `sizeBytes` received bytes of a reply with status 200 must not become the file. */
  verifyContent: (reply: TransferReply, sizeBytes: number) => void;
}

export interface TransferReply {
  status: number;
  /** `name` is case-insensitive. */
  getHeader(name: string): string | null;
  /** Empty for a successful download. */
  body: string;
}

/** Private, durable storage. Paths are relative, because the iOS container moves on updates. */
export interface FileStore {
  /** Moves a temporary file into the store and returns its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
  /** Returns a URI that images and viewers can load, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Removes a file, or a directory with its content. An absent path is not an error. */
  remove(path: string): Promise<void>;
  /** Creates the file only for a complete reply with status 200 that passes `verifyContent`. */
  download(request: DownloadRequest): Promise<TransferReply>;
  upload(request: UploadRequest): Promise<TransferReply>;
}
