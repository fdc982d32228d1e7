import type { PickedFile } from '../../src/shared/ports/files';

export interface FakeFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The disk that the pickers and the file store share. */
export class FakeFileSystem {
  /** Contents of the documents directory, by file name. */
  readonly documents = new Map<string, Uint8Array>();
  private readonly temporaryFilesByUri = new Map<string, Uint8Array>();
  private temporaryFileCount = 0;

  writeTemporaryFile({ name, mimeType, bytes }: FakeFile): PickedFile {
    this.temporaryFileCount += 1;
    const uri = `file:///tmp/${this.temporaryFileCount}/${name}`;
    this.temporaryFilesByUri.set(uri, bytes);
    return { uri, name, mimeType };
  }

  purgeTemporaryFiles(): void {
    this.temporaryFilesByUri.clear();
  }

  getDocumentUri(fileName: string): string {
    return `file:///documents/${fileName}`;
  }

  readFile(uri: string): Uint8Array {
    const bytes =
      this.temporaryFilesByUri.get(uri) ??
      this.documents.get(uri.replace(this.getDocumentUri(''), ''));
    if (!bytes) {
      throw new Error(`No file exists at uri ${uri}.`);
    }
    return bytes;
  }
}
