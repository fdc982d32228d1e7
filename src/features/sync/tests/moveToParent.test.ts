import type { Entry } from '../../../shared/infrastructure/sync/queue/records';
import { moveToParent } from '../domain/moveToParent';

const INSPECTION: Partial<Entry> = {
  body: {
    projectId: 'project-1',
    stageId: 'stage-1',
    requestId: 'request-1',
    results: [],
  },
  editRoute: {
    name: 'InspectionForm',
    params: { projectId: 'project-1', inspectionId: 'inspection-1' },
  },
};

function moveInspection() {
  return moveToParent(INSPECTION as Entry, {
    name: 'Maple Court',
    ids: { projectId: 'project-2' },
  });
}

test("a moved record loses its links to the previous parent's records", () => {
  expect(moveInspection().body).toStrictEqual({
    projectId: 'project-2',
    results: [],
  });
});

test("a moved record's form opens under the new parent", () => {
  expect(moveInspection().editRoute.params).toEqual({
    projectId: 'project-2',
    inspectionId: 'inspection-1',
  });
});
