import { v4 as createUuid } from 'uuid';
import type { FloorAdjustment, Opening } from '../../../shared/domain/rooms';
import { MAX_NAME_LENGTH } from '../../../shared/forms/fieldSchemas';
import type { Photo } from '../../../shared/media/photo';
import { formatLength } from './lengths';
import type { Room, RoomType } from './measurement';

export interface RoomIdentity {
  name: string;
  type: RoomType;
}

/** A room in the editor. Its four lengths are the text as typed; the rest is already valid. */
export interface RoomDraft extends RoomIdentity {
  id: string;
  lengthM: string;
  widthM: string;
  heightM: string;
  measuredPerimeterM: string;
  openings: Opening[];
  floorAdjustments: FloorAdjustment[];
  photos: Photo[];
}

export type RoomChangeHandler = (changes: Partial<RoomDraft>) => void;

export function convertToRoomDraft(room: Room): RoomDraft {
  return {
    id: room.id,
    name: room.name,
    type: room.type,
    lengthM: formatLength(room.lengthM),
    widthM: formatLength(room.widthM),
    heightM: formatLength(room.heightM),
    measuredPerimeterM: room.measuredPerimeterM
      ? formatLength(room.measuredPerimeterM)
      : '',
    openings: room.openings ?? [],
    floorAdjustments: room.floorAdjustments ?? [],
    photos: room.photos ?? [],
  };
}

/** Returns a room to follow `rooms`, with the height of the last one. */
export function createRoomDraft(
  identity: RoomIdentity,
  rooms: readonly RoomDraft[],
): RoomDraft {
  return {
    ...identity,
    id: createUuid(),
    lengthM: '',
    widthM: '',
    heightM: rooms[rooms.length - 1]?.heightM ?? '',
    measuredPerimeterM: '',
    openings: [],
    floorAdjustments: [],
    photos: [],
  };
}

/** Returns a copy of `room` under an unused name. Photos belong to the original only. */
export function copyRoomDraft(
  room: RoomDraft,
  rooms: readonly RoomDraft[],
): RoomDraft {
  const name = createUnusedName(room.name.replace(/ \d+$/, ''), rooms);
  return { ...room, id: createUuid(), name, photos: [] };
}

/** Returns `name`, or the first of `name 2`, `name 3`, ... that no room has. */
export function createUnusedName(
  name: string,
  rooms: readonly RoomIdentity[],
): string {
  const usedNames = new Set(rooms.map(room => room.name));
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number += 1) {
    const suffix = ` ${number}`;
    candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
