import type {
  PhotoPicker,
  PhotoPickResult,
  PickedFile,
} from '../../src/shared/ports/files';
import { createPngBytes } from './createPngBytes';
import type { FakeFileSystem } from './FakeFileSystem';

/** A number is the count of photos that the user picks. */
type ScriptedResult = 'denied' | 'cancelled' | number;

/** Returns one valid PNG per call unless scripted. Every photo has different content. */
export class FakePhotoPicker implements PhotoPicker {
  readonly openedSources: ('camera' | 'library')[] = [];
  private readonly scriptedResults: ScriptedResult[] = [];
  private photoCount = 0;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  /** Sets the result of one future call to `takePhoto` or `pickPhotos`. */
  enqueueResult(result: ScriptedResult): void {
    this.scriptedResults.push(result);
  }

  async takePhoto(): Promise<PhotoPickResult> {
    this.openedSources.push('camera');
    return this.takeNextResult(1);
  }

  async pickPhotos(maxCount: number): Promise<PhotoPickResult> {
    this.openedSources.push('library');
    return this.takeNextResult(maxCount);
  }

  private takeNextResult(maxCount: number): PhotoPickResult {
    const result = this.scriptedResults.shift() ?? 1;
    if (typeof result === 'string') {
      return { status: result };
    }
    const length = Math.min(result, maxCount);
    const files = Array.from({ length }, () => this.createPhoto());
    return { status: 'picked', files };
  }

  private createPhoto(): PickedFile {
    this.photoCount += 1;
    return this.fileSystem.writeTemporaryFile({
      name: `photo-${this.photoCount}.png`,
      mimeType: 'image/png',
      bytes: createPngBytes(this.photoCount),
    });
  }
}
