import { formatDecimal } from '../../../shared/domain/decimals';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { i18n } from '../../../shared/infrastructure/i18n/i18n';
import type { ConflictCopy } from '../../../shared/infrastructure/sync/queue/records';
import type { QueuedBody } from '../../../shared/infrastructure/sync/queuedBodies';
import '../../../shared/locales';
import type { Photo } from '../../../shared/media/photo';
import type { SyncScreenText } from '../locales';

type Measurement = QueuedBody<'measurement'>;
type Room = NonNullable<Measurement['rooms']>[number];

export interface Difference {
  label: string;
  localText: string;
  serverText: string;
}

/** What differs in one room, or in the measurement as a whole. */
export interface DifferenceGroup {
  id: string;
  title: string;
  differences: Difference[];
  localOnlyPhotos: Photo[];
  serverOnlyPhotos: Photo[];
}

/** Compares a conflict copy with the server's record. Only measurements can be edited, and so conflict. */
export function findDifferences(
  copy: ConflictCopy,
  t: SyncScreenText,
): DifferenceGroup[] {
  const local = copy.body as Measurement;
  const server = copy.serverRecord as Schemas['Measurement'];
  const localRooms = local.rooms ?? [];
  const roomsById = new Map<string, Room>(
    [...localRooms, ...server.rooms].map(room => [room.id, room]),
  );
  const roomGroups = [...roomsById.values()].map(({ id, name }) => {
    const localRoom = localRooms.find(room => room.id === id);
    const serverRoom = server.rooms.find(room => room.id === id);
    return {
      id,
      title: name,
      differences: compareRooms(localRoom, serverRoom, t),
      ...comparePhotos(localRoom?.photos, serverRoom?.photos),
    };
  });
  // Saving never withdraws a submission, so only the opposite case differs.
  const submission = {
    label: t('conflict.fields.status'),
    localText: t('conflict.submitted'),
    serverText: t('conflict.draft'),
  };
  const propertyGroup = {
    id: copy.recordId,
    title: t('conflict.wholeProperty'),
    differences: local.isSubmitted && !server.submittedAt ? [submission] : [],
    ...comparePhotos(local.photos, server.photos),
  };
  return [...roomGroups, propertyGroup].filter(
    ({ differences, localOnlyPhotos, serverOnlyPhotos }) =>
      differences.length + localOnlyPhotos.length + serverOnlyPhotos.length > 0,
  );
}

function compareRooms(
  localRoom: Room | undefined,
  serverRoom: Room | undefined,
  t: SyncScreenText,
): Difference[] {
  const localTexts = localRoom && describeRoom(localRoom, t);
  const serverTexts = serverRoom && describeRoom(serverRoom, t);
  const getText = (texts: RoomTexts | undefined, field: RoomField) =>
    texts ? texts[field] || t('conflict.none') : t('conflict.noRoom');
  return (
    ROOM_FIELDS.filter(
      field => (localTexts?.[field] ?? '') !== (serverTexts?.[field] ?? ''),
    )
      // For a room that one side lacks, the group's title already gives the name.
      .filter(
        field => (localRoom && serverRoom) || !['name', 'type'].includes(field),
      )
      .map(field => ({
        label: t(`conflict.fields.${field}`),
        localText: getText(localTexts, field),
        serverText: getText(serverTexts, field),
      }))
  );
}

const ROOM_FIELDS = [
  'name',
  'type',
  'size',
  'perimeter',
  'openings',
  'adjustments',
] as const;
type RoomField = (typeof ROOM_FIELDS)[number];
type RoomTexts = Record<RoomField, string>;

function describeRoom(room: Room, t: SyncScreenText): RoomTexts {
  const { openings = [], floorAdjustments = [], measuredPerimeterM } = room;
  return {
    name: room.name,
    type: i18n.t(`roomTypes.${room.type}`, { ns: 'common' }),
    size: formatLengths(room.lengthM, room.widthM, room.heightM),
    perimeter: measuredPerimeterM ? formatLengths(measuredPerimeterM) : '',
    openings: openings
      .map(
        ({ kind, widthM, heightM }) =>
          `${t(`conflict.${kind}`)} ${formatLengths(widthM, heightM)}`,
      )
      .join('\n'),
    adjustments: floorAdjustments
      .map(
        ({ operation, lengthM, widthM }) =>
          `${operation === 'add' ? '+' : '−'} ${formatLengths(
            lengthM,
            widthM,
          )}`,
      )
      .join('\n'),
  };
}

function formatLengths(...lengthsM: string[]): string {
  return `${lengthsM
    .map(lengthM => formatDecimal(lengthM, 2))
    .join(' × ')}\u00a0m`;
}

function comparePhotos(localPhotos: Photo[] = [], serverPhotos: Photo[] = []) {
  const subtractPhotos = (photos: Photo[], others: Photo[]) =>
    photos.filter(photo => !others.some(({ key }) => key === photo.key));
  return {
    localOnlyPhotos: subtractPhotos(localPhotos, serverPhotos),
    serverOnlyPhotos: subtractPhotos(serverPhotos, localPhotos),
  };
}
