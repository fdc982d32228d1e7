import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { Notice } from '../ui/Notice';
import { useReviewText } from './locales';
import type { Reviewable } from './reviewable';

/** Keeps the reviewer's comment in view while the next version is edited and reviewed. */
export function RejectionComment({ rejection }: { rejection: Reviewable }) {
  const t = useReviewText();
  return (
    <Notice
      tone="neutral"
      icon={MessageSquareText}
      title={t('notices.rejectionComment', {
        name: rejection.reviewer?.displayName,
        version: rejection.version,
      })}
      message={rejection.reviewComment}
    />
  );
}
