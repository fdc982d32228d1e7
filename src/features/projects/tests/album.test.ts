import { groupAlbumEntries, type AlbumEntry } from '../domain/album';

function createEntry(fields: Partial<AlbumEntry>): AlbumEntry {
  return {
    source: 'site_log',
    recordId: 'record',
    stageId: null,
    stageName: '',
    roomName: '',
    caption: '',
    takenAt: '2030-03-01T00:00:00Z',
    photos: [],
    ...fields,
  };
}

test('photos without a stage are grouped by their source', () => {
  const entries = (
    ['measurement', 'inspection', 'warranty_ticket'] as const
  ).map(source => createEntry({ source }));

  expect(
    groupAlbumEntries(entries, 'stage').map(group => group.placeholder),
  ).toEqual(['beforeConstruction', 'noStage', 'afterHandover']);
});

test('stages with the same name stay separate', () => {
  const entries = ['first', 'second'].map(stageId =>
    createEntry({ stageId, stageName: 'Tiling' }),
  );

  expect(groupAlbumEntries(entries, 'stage')).toHaveLength(2);
});

test('a room collects its photos from every stage', () => {
  const entries = ['first', 'second'].map(stageId =>
    createEntry({ stageId, roomName: 'Kitchen' }),
  );

  expect(
    groupAlbumEntries(entries, 'room').map(group => group.entries),
  ).toEqual([entries]);
});

test('photos without a room come last', () => {
  const entries = [createEntry({}), createEntry({ roomName: 'Kitchen' })];

  expect(groupAlbumEntries(entries, 'room').map(group => group.name)).toEqual([
    'Kitchen',
    '',
  ]);
});
