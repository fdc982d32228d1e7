import type { DeviceServices } from '../../src/shared/ports/DeviceServices';
import type {
  FileStore,
  UploadRequest,
  UploadResponse,
} from '../../src/shared/ports/files';
import type { FakeFileSystem } from './FakeFileSystem';
import { uploadBytes } from './uploadBytes';

export class FakeFileStore implements FileStore {
  private isFull = false;

  constructor(
    private readonly fileSystem: FakeFileSystem,
    private readonly sendRequest: DeviceServices['fetch'],
  ) {}

  /** While `isFull`, `copyFile` rejects. */
  setFull(isFull: boolean): void {
    this.isFull = isFull;
  }

  async copyFile(sourceUri: string, fileName: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`Cannot write file ${fileName}: the disk is full.`);
    }
    const bytes = this.fileSystem.readFile(sourceUri);
    this.fileSystem.documents.set(fileName, bytes);
  }

  async hasFile(fileName: string): Promise<boolean> {
    return this.fileSystem.documents.has(fileName);
  }

  getFileUri(fileName: string): string {
    return this.fileSystem.getDocumentUri(fileName);
  }

  async deleteFile(fileName: string): Promise<void> {
    this.fileSystem.documents.delete(fileName);
  }

  async listFileNames(): Promise<string[]> {
    return [...this.fileSystem.documents.keys()];
  }

  async uploadFile(request: UploadRequest): Promise<UploadResponse> {
    const bytes = this.fileSystem.readFile(this.getFileUri(request.fileName));
    return uploadBytes(bytes, request, this.sendRequest);
  }
}
