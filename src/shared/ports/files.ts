/** A file at a temporary location, which the OS may purge at any time. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface UploadRequest {
  /** Name in the store. The content is sent as the multipart field `file`. */
  fileName: string;
  mimeType: string;
  url: string;
  headers: Record<string, string>;
  /** Further multipart fields. */
  fields: Record<string, string>;
  timeoutMs: number;
  onProgress?: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Files in the app's documents directory, addressed by relative name because the directory can move. */
export interface FileStore {
  copyFile(sourceUri: string, fileName: string): Promise<void>;
  hasFile(fileName: string): Promise<boolean>;
  /** Returns a URI that `Image` can display. */
  getFileUri(fileName: string): string;
  /** Succeeds when `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Resolves with any HTTP response; rejects on a network error or timeout. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}

export type PhotoPickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

/** Returns photos already resized for upload. */
export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
}

export interface DocumentPicker {
  /** Resolves with an empty array when the user cancels. */
  pickDocuments(options: {
    kind: 'design' | 'spreadsheet';
    allowsMultiple: boolean;
  }): Promise<PickedFile[]>;
}

export interface FileSharer {
  /** Downloads `url` and opens the share sheet. Resolves on cancel too. */
  shareFile(file: {
    url: string;
    fileName: string;
    mimeType: string;
  }): Promise<void>;
}
