import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/shared/infrastructure/api/types';
import { unwrap, type Member } from './api';

export function createRoom(
  fields: Partial<Schemas['RoomInput']> = {},
): Schemas['RoomInput'] {
  return {
    id: randomUUID(),
    name: 'Living room',
    type: 'living',
    lengthM: '4',
    widthM: '3.5',
    heightM: '2.8',
    ...fields,
  };
}

/** Creates a submitted measurement, by default of one room of 14 m². */
export function createMeasurement(
  member: Member,
  customerId: string,
  fields: Partial<Schemas['MeasurementCreation']> = {},
) {
  const body = {
    id: randomUUID(),
    customerId,
    rooms: [createRoom()],
    isSubmitted: true,
    ...fields,
  };
  return unwrap(member.api.POST('/measurements', { body }));
}
