import { z } from 'zod';

/** Increase this, and convert older values when loading, whenever a schema below changes. */
export const FORMAT_VERSION = 1;

export const QUEUED_KINDS = [
  'followUp',
  'siteLog',
  'inspection',
  'measurement',
] as const;

export type QueuedKind = (typeof QUEUED_KINDS)[number];

const jsonObjectSchema = z.record(z.string(), z.unknown());

export type JsonObject = z.infer<typeof jsonObjectSchema>;

const writeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: z.string(),
  kind: z.enum(QUEUED_KINDS),
  recordId: z.string(),
  /** The request body without `id`, `capturedAt` and `updatedAt`, and with photos for media keys. */
  body: jsonObjectSchema,
  capturedAt: z.string(),
  title: z.string(),
  subtitle: z.string(),
  editRoute: z.object({ name: z.string(), params: jsonObjectSchema }),
});

const failureSchema = z.object({
  /** Null when the failure was detected on the device. */
  status: z.number().nullable(),
  code: z.string(),
  /** Values for the translation of `code`. */
  details: z.record(z.string(), z.string()).optional(),
});

/** The unacknowledged changes of one record. */
export const entrySchema = writeSchema.extend({
  /** The server's `updatedAt` that `body` is based on; null until the record exists there. */
  baseUpdatedAt: z.string().nullable(),
  /** Changes with `body`. */
  idempotencyKey: z.string(),
  /** A request that the server may have committed. It is replayed unchanged before a newer `body` is sent. */
  sentWrite: z
    .object({
      idempotencyKey: z.string(),
      body: jsonObjectSchema,
      capturedAt: z.string(),
    })
    .nullable(),
  uploadedKeys: z.array(z.string()),
  failure: failureSchema.nullable(),
});

/** A local edit that the server refused because `serverRecord` is newer. */
export const conflictCopySchema = writeSchema.extend({
  serverRecord: z.looseObject({ updatedAt: z.string() }),
});

/** The last acknowledged write of a record. Its `id` is the record's. */
export const receiptSchema = writeSchema.extend({
  updatedAt: z.string().nullable(),
  /** Earlier `updatedAt` values that only this queue's writes separate from `updatedAt`. */
  supersededVersions: z.array(z.string().nullable()),
  /** Device time, comparable with a query's `dataUpdatedAt`. */
  acknowledgedAtMs: z.number(),
});

/** The state of a form that was not submitted. Its `id` is the form's draft key. */
export const draftSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: z.string(),
  value: z.unknown(),
});

export type Draft = z.infer<typeof draftSchema>;
export type StoredWrite = z.infer<typeof writeSchema>;
export type Failure = z.infer<typeof failureSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type SentWrite = NonNullable<Entry['sentWrite']>;
export type ConflictCopy = z.infer<typeof conflictCopySchema>;
export type Receipt = z.infer<typeof receiptSchema>;

export type NewWrite = Omit<StoredWrite, 'formatVersion' | 'id'> &
  Pick<Entry, 'baseUpdatedAt'>;

/** Returns the fields that entries, conflict copies and receipts share. */
export function pickWrite(source: StoredWrite): StoredWrite {
  return writeSchema.parse(source);
}
