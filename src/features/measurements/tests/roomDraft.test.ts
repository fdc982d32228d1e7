import { copyRoomDraft, createRoomDraft } from '../domain/roomDraft';
import { createDraft } from './createDraft';

test('a new room takes the height of the previous room', () => {
  const rooms = [createDraft(), createDraft({ heightM: '2.65' })];

  expect(
    createRoomDraft({ name: 'Kitchen', type: 'kitchen' }, rooms).heightM,
  ).toBe('2.65');
});

test('a copy keeps the geometry, but not the id or the photos', () => {
  const room = createDraft({
    openings: [{ kind: 'door', widthM: '0.9', heightM: '2.1' }],
    photos: [{ key: 'a.jpg', fileName: 'a.jpg', mimeType: 'image/jpeg' }],
  });

  const copy = copyRoomDraft(room, [room]);

  expect(copy).toMatchObject({
    lengthM: '4',
    openings: room.openings,
    photos: [],
  });
  expect(copy.id).not.toBe(room.id);
});

test('a copy of a numbered room takes the next unused number', () => {
  const rooms = [createDraft(), createDraft({ name: 'Bedroom 2' })];

  expect(copyRoomDraft(rooms[1], rooms).name).toBe('Bedroom 3');
});

test('the name of a copy stays within the limit of 200 characters', () => {
  const room = createDraft({ name: '厅'.repeat(200) });

  expect(copyRoomDraft(room, [room]).name).toHaveLength(200);
});
