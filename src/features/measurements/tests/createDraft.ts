import { createRoomDraft, type RoomDraft } from '../domain/roomDraft';

export function createDraft(values: Partial<RoomDraft> = {}): RoomDraft {
  return {
    ...createRoomDraft({ name: 'Bedroom', type: 'bedroom' }, []),
    lengthM: '4',
    widthM: '3.5',
    heightM: '2.8',
    ...values,
  };
}
