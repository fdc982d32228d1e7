import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { LocalWrite } from '../../../shared/infrastructure/sync/localWrites';
import type { QueuedBody } from '../../../shared/infrastructure/sync/queuedBodies';
import type { Photo } from '../../../shared/media/photo';

export type ServerMeasurement = Schemas['Measurement'];
export type Room = NonNullable<QueuedBody<'measurement'>['rooms']>[number];
export type RoomType = Room['type'];

export const ROOM_TYPES: readonly RoomType[] = [
  'living',
  'bedroom',
  'kitchen',
  'bath',
  'balcony',
  'other',
];
export const MAX_ROOM_COUNT = 100;
export const MAX_OPENING_COUNT = 50;
export const MAX_ADJUSTMENT_COUNT = 20;
export const MAX_PHOTO_COUNT = 200;

/** A measurement as this phone knows it: the server's record with any queued write applied. */
export interface Measurement {
  id: string;
  customerId: string;
  appointmentId: string | null;
  rooms: Room[];
  photos: Photo[];
  isSubmitted: boolean;
  createdAt: string;
  /** Undefined until the server has the record. */
  updatedAt?: string;
  serverRecord?: ServerMeasurement;
}

export function convertServerRecord(record: ServerMeasurement): Measurement {
  const { id, customerId, appointmentId, rooms, photos, createdAt, updatedAt } =
    record;
  return {
    id,
    customerId,
    appointmentId,
    rooms,
    photos,
    isSubmitted: record.submittedAt !== null,
    createdAt,
    updatedAt,
    serverRecord: record,
  };
}

export function applyLocalWrite(
  { id, body, capturedAt, updatedAt }: LocalWrite<'measurement'>,
  serverRecord: ServerMeasurement | undefined,
): Measurement {
  return {
    id,
    customerId: body.customerId,
    appointmentId: body.appointmentId ?? null,
    rooms: body.rooms ?? [],
    photos: body.photos ?? [],
    isSubmitted: Boolean(body.isSubmitted || serverRecord?.submittedAt),
    createdAt: serverRecord?.createdAt ?? capturedAt,
    updatedAt: updatedAt ?? undefined,
    serverRecord,
  };
}

export function createEmptyMeasurement(
  id: string,
  customerId: string,
  appointmentId: string | null,
): Measurement {
  return {
    id,
    customerId,
    appointmentId,
    rooms: [],
    photos: [],
    isSubmitted: false,
    createdAt: new Date().toISOString(),
  };
}

export function countPhotos({
  rooms,
  photos,
}: {
  rooms: readonly { photos?: Photo[] }[];
  photos: Photo[];
}): number {
  return rooms.reduce(
    (count, room) => count + (room.photos?.length ?? 0),
    photos.length,
  );
}

export function getDraftKey(measurementId: string): string {
  return `measurement/${measurementId}`;
}

export function getNewDraftKey(customerId: string): string {
  return `measurement/new/${customerId}`;
}
