import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { MissingRoleNotice } from '../components/MissingRoleNotice';
import { Notice } from '../ui/Notice';
import { useReviewText } from './locales';
import { isActionAllowed, type Reviewable } from './reviewable';

/** Says why `record` is read-only, why it was rejected, or that nobody can review it. */
export function ReviewNotice({ record }: { record: Reviewable }) {
  const t = useReviewText();
  const author = { name: record.author.displayName };
  const reviewer = { name: record.reviewer?.displayName };

  if (record.projectStage === 'cancelled') {
    return (
      <Notice tone="neutral" icon={Lock} message={t('notices.cancelled')} />
    );
  }
  if (record.state === 'draft' && !isActionAllowed(record, 'edit')) {
    return <Notice tone="neutral" message={t('notices.draft', author)} />;
  }
  if (record.isReviewerMissing) {
    return <MissingRoleNotice role="reviewer" />;
  }
  switch (record.state) {
    case 'draft':
      return null;
    case 'submitted':
      return (
        <Notice
          icon={Clock}
          message={
            isActionAllowed(record, 'review')
              ? t('notices.awaitingYou', author)
              : t('notices.submitted')
          }
        />
      );
    case 'approved':
      return (
        <Notice
          tone="success"
          icon={Lock}
          message={t('notices.approved', reviewer)}
        />
      );
    case 'rejected':
      return (
        <Notice
          tone="destructive"
          title={t('notices.rejected', reviewer)}
          message={record.reviewComment}
        />
      );
  }
}
