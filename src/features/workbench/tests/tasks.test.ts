import { getTaskGroup } from '../domain/tasks';

test.each([
  ['visit', '2030-03-09', 'overdue'],
  ['visit', '2030-03-10', 'today'],
  ['visit', '2030-03-11', 'upcoming'],
  ['defect_fix', '2030-03-11', 'today'],
  ['design_review', null, 'today'],
] as const)(
  'on 10 March, a %s due on %s is in the group %s',
  (kind, dueOn, expected) => {
    expect(getTaskGroup({ kind, dueOn }, '2030-03-10')).toBe(expected);
  },
);
