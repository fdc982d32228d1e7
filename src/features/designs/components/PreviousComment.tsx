import { useQuery } from '@tanstack/react-query';
import { getDesignsQuery } from '../../../shared/queries/designs';
import { RejectionComment } from '../../../shared/review/RejectionComment';
import { findPreviousRejection } from '../../../shared/review/reviewable';
import type { Design } from '../domain/design';

export function PreviousComment({ design }: { design: Design }) {
  const versions = useQuery(getDesignsQuery(design.projectId)).data?.items;
  const rejection = findPreviousRejection(design, versions);
  return rejection ? <RejectionComment rejection={rejection} /> : null;
}
