import { listKindGroups } from '../domain/kindGroups';

test('a reviewer gets no group without a kind for reviewers', () => {
  expect(listKindGroups(['reviewer'])).toEqual([
    { name: 'reviews', kinds: ['review_submitted'] },
    { name: 'projects', kinds: ['warranty_ticket_assigned'] },
  ]);
});

test('the kinds of several roles are combined', () => {
  expect(listKindGroups(['reviewer', 'pm'])[0].kinds).toEqual([
    'review_submitted',
    'review_approved',
    'review_rejected',
  ]);
});
