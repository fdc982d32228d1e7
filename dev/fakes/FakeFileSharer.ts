import type { DeviceServices } from '../../src/shared/ports/DeviceServices';
import type { FileSharer } from '../../src/shared/ports/files';

type SharedFile = Parameters<FileSharer['shareFile']>[0];

/** Downloads each file, as the phone does, and records it. */
export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: (SharedFile & { bytes: Buffer })[] = [];

  constructor(private readonly sendRequest: DeviceServices['fetch']) {}

  async shareFile(file: SharedFile): Promise<void> {
    const response = await this.sendRequest(new Request(file.url));
    if (!response.ok) {
      throw new Error(
        `Download of ${file.fileName} returned status ${response.status}.`,
      );
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    this.sharedFiles.push({ ...file, bytes });
  }
}
