import type {
  Entry,
  JsonObject,
  QueuedKind,
} from '../../../shared/infrastructure/sync/queue/records';

export const PARENT_KINDS = {
  followUp: 'customer',
  measurement: 'customer',
  inspection: 'project',
  siteLog: 'stage',
} as const satisfies Record<QueuedKind, string>;

export interface Parent {
  name: string;
  ids: { customerId: string } | { projectId: string; stageId?: string };
}

/** Fields that name the previous parent or one of its records. */
const PARENT_FIELDS = [
  'customerId',
  'appointmentId',
  'projectId',
  'stageId',
  'requestId',
];

export function canMoveEntry({ failure, baseUpdatedAt }: Entry): boolean {
  return (
    failure?.code === 'not_found' ||
    // A record that is already on the server stays with its parent.
    (baseUpdatedAt === null &&
      ['project_cancelled', 'forbidden'].includes(failure?.code ?? ''))
  );
}

/** Returns the fields of `entry` that change when it moves to `parent`. */
export function moveToParent(entry: Entry, parent: Parent) {
  const { name, params } = entry.editRoute;
  return {
    title: parent.name,
    subtitle: entry.subtitle,
    body: replaceParentIds(entry.body, parent.ids),
    editRoute: { name, params: replaceParentIds(params, parent.ids) },
  };
}

function replaceParentIds(fields: JsonObject, ids: JsonObject): JsonObject {
  return Object.fromEntries(
    Object.entries(fields)
      .map(([name, value]) => [
        name,
        PARENT_FIELDS.includes(name) ? ids[name] : value,
      ])
      .filter(([, value]) => value !== undefined),
  );
}
