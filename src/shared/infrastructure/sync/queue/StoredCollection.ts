import type { ZodType } from 'zod';
import type { KeyValueStore } from '../../../ports/storage';

/** Items with one storage key each. Memory changes only after storage has. */
export class StoredCollection<Item extends { id: string }> {
  private readonly itemsById = new Map<string, Item>();
  /** Ids of values that are corrupt or of an unknown format. They stay in storage untouched. */
  readonly unreadableIds = new Set<string>();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keyPrefix: string,
    private readonly schema: ZodType<Item>,
  ) {}

  async loadItems(storageKeys: string[]): Promise<void> {
    await Promise.all(
      storageKeys
        .filter(storageKey => storageKey.startsWith(this.keyPrefix))
        .map(storageKey => this.loadItem(storageKey)),
    );
  }

  getItem(id: string): Item | undefined {
    return this.itemsById.get(id);
  }

  listItems(): Item[] {
    return [...this.itemsById.values()];
  }

  async saveItem(item: Item): Promise<void> {
    await this.keyValueStore.setItem(
      this.keyPrefix + item.id,
      JSON.stringify(item),
    );
    this.itemsById.set(item.id, item);
  }

  async deleteItem(id: string): Promise<void> {
    await this.keyValueStore.removeItem(this.keyPrefix + id);
    this.itemsById.delete(id);
    this.unreadableIds.delete(id);
  }

  private async loadItem(storageKey: string): Promise<void> {
    const id = storageKey.slice(this.keyPrefix.length);
    try {
      const json = await this.keyValueStore.getItem(storageKey);
      this.itemsById.set(id, this.schema.parse(JSON.parse(json ?? '')));
    } catch {
      this.unreadableIds.add(id);
    }
  }
}
