import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/shared/infrastructure/api/types';
import { addMember, createCompany, unwrap, type Member } from './api';

type RoomInput = NonNullable<Schemas['MeasurementCreation']['rooms']>[number];
type LineInput = Schemas['BudgetLineInput'];

export const PROJECT_NAME = 'Sunrise 5-904';

/** Returns a room of 4 × 3.5 × 2.8 m with one door: floor 14.00, perimeter 15.00, wall 40.11. */
export function createRoom(
  name = 'Living room',
  type: RoomInput['type'] = 'living',
): RoomInput {
  const openings = [{ kind: 'door' as const, widthM: '0.9', heightM: '2.1' }];
  return {
    id: randomUUID(),
    name,
    type,
    lengthM: '4',
    widthM: '3.5',
    heightM: '2.8',
    openings,
  };
}

export function createLine(fields: Partial<LineInput> = {}): LineInput {
  return {
    id: randomUUID(),
    category: 'Tiling',
    name: 'Lay floor tiles',
    unit: 'm²',
    unitPrice: '120',
    qtyMode: 'manual',
    qty: '14',
    ...fields,
  };
}

export function createFloorLine(
  room: RoomInput,
  fields: Partial<LineInput> = {},
): LineInput {
  return createLine({
    qtyMode: 'formula',
    formula: { kind: 'floor', roomId: room.id },
    ...fields,
  });
}

/** Creates a company with starter data, and a project whose measurement has `rooms`. */
export async function createMeasuredProject(rooms = [createRoom()]) {
  const admin = await createCompany();
  const [designer, reviewer] = await Promise.all([
    addMember(admin, ['designer'], 'Zhao Yi'),
    addMember(admin, ['reviewer'], 'Qian Hui'),
  ]);
  const { id: customerId } = await unwrap(
    admin.api.POST('/customers', {
      body: {
        id: randomUUID(),
        name: 'Liu Fang',
        phone: '13800138000',
        areaM2: '96',
      },
    }),
  );
  const measurement = await unwrap(
    designer.api.POST('/measurements', {
      body: { id: randomUUID(), customerId, rooms, isSubmitted: true },
    }),
  );
  const project = await unwrap(
    admin.api.POST('/projects', {
      body: {
        id: randomUUID(),
        customerId,
        name: PROJECT_NAME,
        designerId: designer.user.id,
      },
    }),
  );

  async function saveRooms(newRooms: RoomInput[]) {
    const params = { path: { measurement_id: measurement.id } };
    const { updatedAt } = await unwrap(
      designer.api.GET('/measurements/{measurement_id}', { params }),
    );
    await unwrap(
      designer.api.PATCH('/measurements/{measurement_id}', {
        params,
        body: { updatedAt, rooms: newRooms },
      }),
    );
  }

  return { admin, designer, reviewer, project, saveRooms };
}

function getBudgetParams(budgetId: string) {
  return { params: { path: { budget_id: budgetId } } };
}

export async function createDraft(
  editor: Member,
  projectId: string,
  lines: LineInput[],
) {
  const { id, updatedAt } = await unwrap(
    editor.api.POST('/budgets', { body: { id: randomUUID(), projectId } }),
  );
  return unwrap(
    editor.api.PATCH('/budgets/{budget_id}', {
      ...getBudgetParams(id),
      body: { updatedAt, lines },
    }),
  );
}

export function fetchBudget(member: Member, budgetId: string) {
  return unwrap(
    member.api.GET('/budgets/{budget_id}', getBudgetParams(budgetId)),
  );
}

export function submitBudget(editor: Member, budgetId: string) {
  return unwrap(
    editor.api.POST('/budgets/{budget_id}/submit', getBudgetParams(budgetId)),
  );
}

export function approveBudget(reviewer: Member, budgetId: string) {
  return unwrap(
    reviewer.api.POST('/budgets/{budget_id}/approve', {
      ...getBudgetParams(budgetId),
      body: {},
    }),
  );
}

export function rejectBudget(
  reviewer: Member,
  budgetId: string,
  comment: string,
) {
  return unwrap(
    reviewer.api.POST('/budgets/{budget_id}/reject', {
      ...getBudgetParams(budgetId),
      body: { comment },
    }),
  );
}
