import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useCompanyDates } from '../hooks/useCompanyDates';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { TimelineItem } from '../ui/TimelineItem';
import { useReviewText } from './locales';
import { REVIEW_STATE_TONES, type Reviewable } from './reviewable';

/** The creation, submission and decision of one version, newest first. */
export function ReviewHistory({ record }: { record: Reviewable }) {
  const t = useReviewText();
  const { formatDateTime } = useCompanyDates();
  const { state, author, reviewer, submittedAt, reviewedAt } = record;
  return (
    <>
      <SectionLabel title={t('history.title')} />
      <Card>
        {reviewedAt !== null && (
          <TimelineItem
            icon={state === 'approved' ? Check : X}
            tone={REVIEW_STATE_TONES[state]}
            title={t(`states.${state}`)}
            subtitle={reviewer?.displayName}
            trailing={formatDateTime(reviewedAt)}
          >
            {record.reviewComment !== '' && (
              <Text variant="control" weight="regular">
                {record.reviewComment}
              </Text>
            )}
          </TimelineItem>
        )}
        {submittedAt !== null && (
          <TimelineItem
            icon={Send}
            tone="info"
            title={t('history.submitted')}
            subtitle={author.displayName}
            trailing={formatDateTime(submittedAt)}
          />
        )}
        <TimelineItem
          icon={Pencil}
          title={t('history.created')}
          // After submission, `author` is the submitter, who need not have created the draft.
          subtitle={submittedAt ? undefined : author.displayName}
          trailing={formatDateTime(record.createdAt)}
          isLast
        />
      </Card>
    </>
  );
}
