import { i18n } from '../../../shared/infrastructure/i18n/i18n';
import type { ConflictCopy } from '../../../shared/infrastructure/sync/queue/records';
import { findDifferences } from '../domain/measurementDifferences';
import '../locales';

const ROOM = {
  id: 'room-1',
  name: 'Kitchen',
  type: 'kitchen',
  lengthM: '4',
  widthM: '3.5',
  heightM: '2.8',
};

function compareVersions(local: object, server: object) {
  const copy: Partial<ConflictCopy> = {
    body: { rooms: [ROOM], ...local },
    serverRecord: {
      updatedAt: '',
      rooms: [ROOM],
      photos: [],
      submittedAt: null,
      ...server,
    },
  };
  return findDifferences(
    copy as ConflictCopy,
    i18n.getFixedT('en', 'syncScreen'),
  );
}

test("the server's trailing zeros and defaults are no difference", () => {
  const serverRoom = {
    ...ROOM,
    lengthM: '4.000',
    openings: [],
    photos: [],
    measuredPerimeterM: null,
  };

  expect(compareVersions({}, { rooms: [serverRoom] })).toEqual([]);
});

test('a changed millimetre shows both sizes', () => {
  expect(
    compareVersions({ rooms: [{ ...ROOM, lengthM: '4.001' }] }, {}),
  ).toMatchObject([
    {
      title: 'Kitchen',
      differences: [
        {
          localText: '4.001 × 3.50 × 2.80\u00a0m',
          serverText: '4.00 × 3.50 × 2.80\u00a0m',
        },
      ],
    },
  ]);
});

test('an added opening is described in words', () => {
  const openings = [{ kind: 'door', widthM: '0.9', heightM: '2.1' }];

  expect(
    compareVersions({ rooms: [{ ...ROOM, openings }] }, {})[0].differences,
  ).toEqual([
    {
      label: 'Doors and windows',
      localText: 'Door 0.90 × 2.10\u00a0m',
      serverText: 'None',
    },
  ]);
});

test('a room that only the server has is listed', () => {
  expect(compareVersions({ rooms: [] }, {})[0].differences).toMatchObject([
    { localText: 'No such room' },
  ]);
});

test('photos are compared by key', () => {
  const [sharedPhoto, localPhoto] = [{ key: 'shared' }, { key: 'local' }];

  expect(
    compareVersions(
      { photos: [sharedPhoto, localPhoto] },
      { photos: [sharedPhoto] },
    ),
  ).toMatchObject([
    {
      title: 'Whole property',
      localOnlyPhotos: [localPhoto],
      serverOnlyPhotos: [],
    },
  ]);
});

test('a submission that did not arrive is a difference', () => {
  expect(
    compareVersions({ isSubmitted: true }, {})[0].differences,
  ).toMatchObject([{ localText: 'Submitted', serverText: 'Draft' }]);
});
