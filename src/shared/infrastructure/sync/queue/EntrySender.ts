import {
  findLocalPhotos,
  serializeWithMediaKeys,
  type LocalPhoto,
} from '../../../media/photo';
import type { FileStore } from '../../../ports/files';
import type { QueueStore } from './QueueStore';
import type { Entry, SentWrite } from './records';
import { settleEntry } from './settleEntry';
import {
  COLLECTION_PATHS,
  parseOutcome,
  type Outcome,
  type SyncTransport,
  type WriteRequest,
} from './transport';

/** Uploads an entry's photos, sends its write and stores the outcome. */
export class EntrySender {
  constructor(
    private readonly store: QueueStore,
    private readonly fileStore: FileStore,
    /** Called before each request; throws once the session has ended. */
    private readonly getTransport: () => SyncTransport,
  ) {}

  /** Rejects if the attempt must be repeated. */
  async sendEntry(entry: Entry): Promise<void> {
    const write = entry.sentWrite ?? {
      idempotencyKey: entry.idempotencyKey,
      body: entry.body,
      capturedAt: entry.capturedAt,
    };
    let outcome = await this.sendWrite(entry, write, entry.uploadedKeys);
    if (isUnknownMediaKey(outcome)) {
      // The server deletes uploads that stay unattached.
      outcome = await this.sendWrite(entry, write, []);
    }
    if (isUnknownMediaKey(outcome) && (await this.hasMissingFile(write))) {
      const failure = { status: null, code: 'photo_file_missing' };
      outcome = { type: 'rejected', failure };
    }
    await settleEntry(this.store, entry.id, write, outcome);
  }

  private async sendWrite(
    entry: Entry,
    write: SentWrite,
    uploadedKeys: string[],
  ): Promise<Outcome> {
    const photos = findLocalPhotos(write.body);
    const reportProgress = (uploadedPhotoCount: number) =>
      this.store.setActivity({
        entryId: entry.id,
        photoCount: photos.length,
        uploadedPhotoCount,
      });
    for (const [index, photo] of photos.entries()) {
      if (uploadedKeys.includes(photo.key)) {
        continue;
      }
      reportProgress(index);
      const outcome = await this.uploadPhoto(entry, photo, fraction =>
        reportProgress(index + fraction),
      );
      if (outcome?.type === 'rejected') {
        return outcome;
      }
    }
    reportProgress(photos.length);
    await this.store.updateEntry(entry.id, () => ({ sentWrite: write }));
    const request = buildRequest(entry, write);
    const response = await this.getTransport().sendWrite(request);
    return parseOutcome(response, entry.recordId);
  }

  /** Skips a photo without a file, because an earlier write of the record may have delivered it. */
  private async uploadPhoto(
    entry: Entry,
    photo: LocalPhoto,
    onProgress: (fraction: number) => void,
  ): Promise<Outcome | null> {
    if (!(await this.fileStore.hasFile(photo.fileName))) {
      return null;
    }
    const response = await this.getTransport().uploadPhoto(photo, onProgress);
    const outcome = parseOutcome(response, photo.key);
    if (outcome.type === 'accepted') {
      await this.store.updateEntry(entry.id, ({ uploadedKeys }) => ({
        uploadedKeys: [...new Set([...uploadedKeys, photo.key])],
      }));
    }
    return outcome;
  }

  private async hasMissingFile(write: SentWrite): Promise<boolean> {
    const presences = await Promise.all(
      findLocalPhotos(write.body).map(photo =>
        this.fileStore.hasFile(photo.fileName),
      ),
    );
    return presences.includes(false);
  }
}

function isUnknownMediaKey(outcome: Outcome): boolean {
  return (
    outcome.type === 'rejected' && outcome.failure.code === 'media_not_found'
  );
}

function buildRequest(entry: Entry, write: SentWrite): WriteRequest {
  const { idempotencyKey, body, capturedAt } = write;
  const { recordId: id, baseUpdatedAt: updatedAt } = entry;
  const path = COLLECTION_PATHS[entry.kind];
  if (updatedAt === null) {
    const json = serializeWithMediaKeys({ ...body, capturedAt, id });
    return { method: 'POST', path, idempotencyKey, json };
  }
  const json = serializeWithMediaKeys({ ...body, capturedAt, updatedAt });
  return { method: 'PATCH', path: `${path}/${id}`, idempotencyKey, json };
}
