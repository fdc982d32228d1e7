import type { Photo } from '../../media/photo';
import type { paths } from '../api/schema.generated';
import type { RecordKind } from '../api/types';
import type { QueuedKind } from './queue/records';
import type { COLLECTION_PATHS } from './queue/transport';

export const RECORD_KINDS = {
  followUp: 'follow_up',
  siteLog: 'site_log',
  inspection: 'inspection',
  measurement: 'measurement',
} as const satisfies Record<QueuedKind, RecordKind>;

type CreationBody<Kind extends QueuedKind> = Omit<
  paths[(typeof COLLECTION_PATHS)[Kind]]['post']['requestBody']['content']['application/json'],
  'id' | 'capturedAt'
>;

/** `Value` with photos in place of the media keys in its `photo` and `photos` fields. */
type WithPhotos<Value> = Value extends (infer Item)[]
  ? WithPhotos<Item>[]
  : Value extends object
  ? {
      [Name in keyof Value]: Name extends 'photos'
        ? Photo[]
        : Name extends 'photo'
        ? Photo | Exclude<Value[Name], string>
        : WithPhotos<Value[Name]>;
    }
  : Value;

/** The API's body for `Kind`, without the fields that the queue adds. */
export type QueuedBody<Kind extends QueuedKind> = WithPhotos<
  CreationBody<Kind>
>;
