import { randomUUID } from 'node:crypto';
import { createPngBytes } from '../../../dev/fakes/createPngBytes';
import type { Schemas } from '../../../src/shared/infrastructure/api/types';
import {
  QUEUED_KINDS,
  type JsonObject,
  type QueuedKind,
} from '../../../src/shared/infrastructure/sync/queue/records';
import type { QueuedBody } from '../../../src/shared/infrastructure/sync/queuedBodies';
import { findPhotos, type Photo } from '../../../src/shared/media/photo';
import { storePhoto } from '../../../src/shared/media/storePhoto';
import { createRoom } from '../measurements';
import type { Site } from './createSite';
import type { FaultyPhone } from './FaultyPhone';

interface ExpectedRecord {
  kind: QueuedKind;
  id: string;
  /** The text that the record's last write put in it. */
  text: string;
  photos: Photo[];
}

/** Makes random writes of every kind, and remembers what the server must hold afterwards. */
export class Workload {
  private readonly recordsById = new Map<string, ExpectedRecord>();

  constructor(
    private readonly phone: FaultyPhone,
    private readonly site: Site,
    private readonly template: Schemas['ChecklistTemplate'],
    private readonly getRandom: () => number,
  ) {}

  listRecords(kind?: QueuedKind): ExpectedRecord[] {
    return [...this.recordsById.values()].filter(
      record => !kind || record.kind === kind,
    );
  }

  async makeWrite(text: string): Promise<void> {
    const kind = QUEUED_KINDS[this.pickIndex(QUEUED_KINDS.length)];
    // Most measurement writes edit a recent one, from a form that never learnt its `updatedAt`.
    const edited =
      kind === 'measurement'
        ? this.listRecords(kind).slice(-3)[this.pickIndex(5)]
        : undefined;
    const id = edited?.id ?? randomUUID();
    const body = await this.createBody(kind, text, edited?.photos ?? []);
    await this.phone.queue.enqueueWrite({
      kind,
      recordId: id,
      body,
      baseUpdatedAt: null,
      capturedAt: new Date().toISOString(),
      title: text,
      subtitle: '',
      editRoute: { name: 'Sync', params: {} },
    });
    this.recordsById.set(id, { kind, id, text, photos: findPhotos(body) });
  }

  private async createBody(
    kind: QueuedKind,
    text: string,
    earlierPhotos: Photo[],
  ): Promise<JsonObject> {
    const { customer, project, stageId } = this.site;
    switch (kind) {
      case 'followUp':
        return {
          customerId: customer.id,
          text,
        } satisfies QueuedBody<'followUp'>;
      case 'siteLog':
        return {
          stageId,
          text,
          photos: [await this.takePhoto(), await this.takePhoto()],
        } satisfies QueuedBody<'siteLog'>;
      case 'measurement':
        return {
          customerId: customer.id,
          rooms: [{ ...createRoom({ name: text }), photos: [] }],
          photos: [...earlierPhotos, await this.takePhoto()],
        } satisfies QueuedBody<'measurement'>;
      case 'inspection': {
        const photo = await this.takePhoto();
        return {
          projectId: project.id,
          templateId: this.template.id,
          templateName: this.template.name,
          results: this.template.items.map(({ id: itemId, ...item }, index) =>
            index === 0
              ? { itemId, ...item, result: 'fail', note: text, photo }
              : { itemId, ...item, result: 'pass' },
          ),
        } satisfies QueuedBody<'inspection'>;
      }
    }
  }

  private takePhoto(): Promise<Photo> {
    const { fileSystem, fileStore } = this.phone.services;
    const bytes = createPngBytes(this.pickIndex(0xffffff));
    return storePhoto(
      fileStore,
      fileSystem.writeTemporaryFile({
        name: 'photo.png',
        mimeType: 'image/png',
        bytes,
      }),
    );
  }

  private pickIndex(length: number): number {
    return Math.floor(this.getRandom() * length);
  }
}
