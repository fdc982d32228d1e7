import { getNextStep } from '../domain/nextStep';

test.each([
  ['new', 'bookVisit'],
  ['contacted', 'bookVisit'],
  ['measured', 'convert'],
  ['signed', 'convert'],
  ['lost', 'reopen'],
] as const)('without a project, the status %s leads to %s', (status, kind) => {
  expect(getNextStep({ status, nextVisitAt: null }, [])).toEqual({ kind });
});

test('a lead with a booked visit gets a follow-up', () => {
  const nextVisitAt = '2030-03-01T02:00:00Z';

  expect(getNextStep({ status: 'contacted', nextVisitAt }, [])).toEqual({
    kind: 'followUp',
  });
});

test('an active project is opened instead of converting again', () => {
  const projects = [
    { id: 'first', stage: 'completed' },
    { id: 'second', stage: 'design' },
  ] as const;

  expect(
    getNextStep({ status: 'signed', nextVisitAt: null }, projects),
  ).toEqual({
    kind: 'openProject',
    projectId: 'second',
  });
});

test.each([
  ['signed', 'followUp'],
  ['measured', 'convert'],
] as const)(
  'after a completed project, the status %s leads to %s',
  (status, kind) => {
    const projects = [{ id: 'first', stage: 'completed' }] as const;

    expect(getNextStep({ status, nextVisitAt: null }, projects)).toEqual({
      kind,
    });
  },
);
