import type { LocalPhoto } from '../../../media/photo';
import type {
  SyncTransport,
  TransportResponse,
  WriteRequest,
} from '../queue/transport';

type Fault =
  | 'dropRequest'
  | 'loseResponse'
  | 'neverRespond'
  | TransportResponse;

export function createResponse(status: number, body: object) {
  return { status, body: JSON.stringify(body) };
}

/** The API's rules for idempotency keys, `updatedAt` and media keys, in memory. */
export class FakeSyncServer implements SyncTransport {
  readonly records = new Map<string, Record<string, unknown>>();
  readonly mediaKeys = new Set<string>();
  readonly requests: WriteRequest[] = [];
  /** Each write takes the next fault. */
  readonly faults: Fault[] = [];
  /** Answers every write of a record id. */
  readonly responsesByRecordId = new Map<string, TransportResponse>();
  isReachable = true;
  uploadCount = 0;
  private readonly responsesByKey = new Map<string, TransportResponse>();
  private versionCount = 0;

  async uploadPhoto(photo: LocalPhoto, onProgress: (fraction: number) => void) {
    this.checkReachable();
    onProgress(0.5);
    this.uploadCount += 1;
    this.mediaKeys.add(photo.key);
    return createResponse(201, { key: photo.key });
  }

  async sendWrite(request: WriteRequest): Promise<TransportResponse> {
    this.checkReachable();
    this.requests.push(request);
    const fault = this.faults.shift();
    if (typeof fault === 'object') {
      return fault;
    }
    if (fault === 'dropRequest') {
      throw new Error('Network request failed.');
    }
    const response = this.handleWrite(request);
    if (fault === 'loseResponse') {
      throw new Error('Request timed out.');
    }
    return fault === 'neverRespond' ? new Promise(() => {}) : response;
  }

  /** Stores `fields` like a write from a client. */
  saveRecord(id: string, fields: object) {
    this.versionCount += 1;
    const updatedAt = `version-${this.versionCount}`;
    const record = { ...this.records.get(id), ...fields, id, updatedAt };
    this.records.set(id, record);
    return record;
  }

  private checkReachable() {
    if (!this.isReachable) {
      throw new Error('Network request failed.');
    }
  }

  private handleWrite({ method, path, idempotencyKey, json }: WriteRequest) {
    const body = JSON.parse(json);
    const id = method === 'POST' ? body.id : path.split('/')[2];
    const preset =
      this.responsesByRecordId.get(id) ??
      this.responsesByKey.get(idempotencyKey + json);
    if (preset) {
      return preset;
    }
    const currentRecord = this.records.get(id);
    if (method === 'POST' && currentRecord) {
      return createResponse(409, { code: 'duplicate_id' });
    }
    if (method === 'PATCH' && currentRecord?.updatedAt !== body.updatedAt) {
      return createResponse(409, { code: 'stale_write', currentRecord });
    }
    if (body.photos?.some((key: string) => !this.mediaKeys.has(key))) {
      return createResponse(422, { code: 'media_not_found' });
    }
    const response = createResponse(200, this.saveRecord(id, body));
    this.responsesByKey.set(idempotencyKey + json, response);
    return response;
  }
}
