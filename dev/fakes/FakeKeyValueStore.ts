import type { KeyValueStore } from '../../src/shared/ports/storage';

/** The size of Android's CursorWindow, which limits a row that SQLite can return. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  private isFull = false;

  /** While `isFull`, `setItem` rejects. */
  setFull(isFull: boolean): void {
    this.isFull = isFull;
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error(
        `The value of key ${key} exceeds ${MAX_READABLE_BYTES} bytes.`,
      );
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`Cannot write key ${key}: the disk is full.`);
    }
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}
