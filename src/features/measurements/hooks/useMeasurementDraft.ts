import { useCallback, useMemo } from 'react';
import { useDraft } from '../../../shared/infrastructure/sync/useDraft';
import type { Photo } from '../../../shared/media/photo';
import type { Measurement } from '../domain/measurement';
import {
  convertToRoomDraft,
  copyRoomDraft,
  createRoomDraft,
  type RoomDraft,
  type RoomIdentity,
} from '../domain/roomDraft';

export interface MeasurementDraft {
  id: string;
  /** The server version at the first change. */
  baseUpdatedAt?: string;
  rooms: RoomDraft[];
  photos: Photo[];
}

/** Follows `measurement` until the first change, and from then on stores each change on the phone. */
export function useMeasurementDraft(
  measurement: Measurement,
  draftKey: string,
) {
  const { id, updatedAt, rooms, photos } = measurement;
  const savedDraft = useMemo<MeasurementDraft>(
    () => ({
      id,
      baseUpdatedAt: updatedAt,
      rooms: rooms.map(convertToRoomDraft),
      photos,
    }),
    [id, updatedAt, rooms, photos],
  );
  const { value, setValue, clearDraft } = useDraft<{
    changedDraft?: MeasurementDraft;
  }>(draftKey, () => ({}));
  const draft = value.changedDraft ?? savedDraft;

  const updateDraft = useCallback(
    (getChanges: (current: MeasurementDraft) => Partial<MeasurementDraft>) =>
      setValue(({ changedDraft = savedDraft }) => ({
        changedDraft: { ...changedDraft, ...getChanges(changedDraft) },
      })),
    [setValue, savedDraft],
  );
  const updateRoom = useCallback(
    (roomId: string, changes: Partial<RoomDraft>) =>
      updateDraft(current => ({
        rooms: current.rooms.map(room =>
          room.id === roomId ? { ...room, ...changes } : room,
        ),
      })),
    [updateDraft],
  );

  /** Returns the new room's id. */
  function appendRoom(room: RoomDraft): string {
    updateDraft(current => ({ rooms: [...current.rooms, room] }));
    return room.id;
  }

  return {
    draft,
    isDirty: value.changedDraft !== undefined,
    addRoom: (identity: RoomIdentity) =>
      appendRoom(createRoomDraft(identity, draft.rooms)),
    duplicateRoom: (room: RoomDraft) =>
      appendRoom(copyRoomDraft(room, draft.rooms)),
    updateRoom,
    deleteRoom: (roomId: string) =>
      updateDraft(current => ({
        rooms: current.rooms.filter(room => room.id !== roomId),
      })),
    updatePhotos: (changes: { photos: Photo[] }) => updateDraft(() => changes),
    clearDraft,
    discardChanges() {
      setValue({});
      return clearDraft();
    },
  };
}
