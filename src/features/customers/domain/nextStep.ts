import type { Schemas } from '../../../shared/infrastructure/api/types';
import { isConvertible, type Customer } from './customer';

export type NextStep =
  | { kind: 'bookVisit' | 'followUp' | 'convert' | 'reopen' }
  | { kind: 'openProject'; projectId: string };

/** Returns the owner's primary action for `customer`, who has `projects`. */
export function getNextStep(
  customer: Pick<Customer, 'status' | 'nextVisitAt'>,
  projects: readonly Pick<Schemas['Project'], 'id' | 'stage'>[],
): NextStep {
  const activeProject = projects.find(
    ({ stage }) => stage !== 'completed' && stage !== 'cancelled',
  );
  if (activeProject) {
    return { kind: 'openProject', projectId: activeProject.id };
  }
  if (customer.status === 'lost') {
    return { kind: 'reopen' };
  }
  if (isConvertible(customer)) {
    // A former client is converted again only after a new measurement.
    const isFormerClient =
      projects.length > 0 && customer.status !== 'measured';
    return { kind: isFormerClient ? 'followUp' : 'convert' };
  }
  return { kind: customer.nextVisitAt ? 'followUp' : 'bookVisit' };
}
