import { createQuery } from '../infrastructure/query/queryKeys';

export const WORKBENCH_QUERY = createQuery('/workbench', {});
