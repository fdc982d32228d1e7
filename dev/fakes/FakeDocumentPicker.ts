import type { DocumentPicker, PickedFile } from '../../src/shared/ports/files';
import type { FakeFile, FakeFileSystem } from './FakeFileSystem';

/** Behaves as if the user cancelled, unless scripted. */
export class FakeDocumentPicker implements DocumentPicker {
  private readonly scriptedSelections: FakeFile[][] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  /** Sets the files that one future call to `pickDocuments` returns. */
  enqueueFiles(...files: FakeFile[]): void {
    this.scriptedSelections.push(files);
  }

  async pickDocuments(): Promise<PickedFile[]> {
    const files = this.scriptedSelections.shift() ?? [];
    return files.map(file => this.fileSystem.writeTemporaryFile(file));
  }
}
