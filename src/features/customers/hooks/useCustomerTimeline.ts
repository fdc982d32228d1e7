import { useInfiniteQuery } from '@tanstack/react-query';
import type { ActivityEntry } from '../../../shared/activity/useActivityDescription';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { useOverlaidList } from '../../../shared/infrastructure/sync/useLocalWrites';
import { getCustomerTimelineQuery } from '../../../shared/queries/customers';

/** Returns the customer's timeline, with the follow-ups that are still on this phone. */
export function useCustomerTimeline(customerId: string) {
  const { user } = useMembership();
  const query = useInfiniteQuery(getCustomerTimelineQuery(customerId));
  const entries = useOverlaidList('followUp', {
    // A queued follow-up is matched to its entry by the follow-up's id.
    items: (query.data ?? []).map(entry =>
      entry.followUp ? { ...entry, id: entry.refId } : entry,
    ),
    dataUpdatedAt: query.dataUpdatedAt,
    isInList: body => body.customerId === customerId,
    createItem: ({ id, body, capturedAt }): ActivityEntry => ({
      id,
      createdAt: capturedAt,
      actor: user,
      verb: 'created',
      refKind: 'follow_up',
      refId: id,
      followUp: { text: body.text, nextAt: body.nextAt ?? null },
      subject: '',
      note: '',
      amount: null,
      scheduledAt: null,
      newStatus: null,
      changedFields: [],
    }),
  });
  return { query, entries };
}
