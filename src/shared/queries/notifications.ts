import { createQuery } from '../infrastructure/query/queryKeys';

export const UNREAD_COUNT_QUERY = createQuery(
  '/notifications/unread-count',
  {},
);
