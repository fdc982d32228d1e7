import {
  convertBodyToDraft,
  convertDraftToBody,
  isAnswerComplete,
  type Answer,
  type InspectionDraft,
} from '../domain/checklist';

const FAILURE: Answer = {
  itemId: 'item',
  text: 'No hollow tiles',
  weight: 1,
  isCritical: false,
  result: 'fail',
  note: 'Hollow',
  photo: { key: 'a.jpg', fileName: 'photo-a.jpg', mimeType: 'image/jpeg' },
  annotation: null,
};

function createDraftWith(answer: Answer): InspectionDraft {
  return {
    id: 'inspection',
    projectId: 'project',
    templateId: 'template',
    templateName: 'Tiling',
    answers: [answer],
  };
}

test.each([
  { changes: {}, expected: true },
  { changes: { photo: null }, expected: false },
  { changes: { note: ' ' }, expected: false },
  { changes: { result: null }, expected: false },
])(
  'a failure with $changes is complete: $expected',
  ({ changes, expected }) => {
    expect(isAnswerComplete({ ...FAILURE, ...changes })).toBe(expected);
  },
);

test('an item that was changed to pass is sent without its photo', () => {
  const draft = createDraftWith({ ...FAILURE, result: 'pass' });

  expect(convertDraftToBody(draft).results[0]).not.toHaveProperty('photo');
});

test('a queued inspection converts back to its draft', () => {
  const draft = createDraftWith(FAILURE);

  expect(convertBodyToDraft(draft.id, convertDraftToBody(draft))).toEqual(
    draft,
  );
});
