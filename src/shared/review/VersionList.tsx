import type { ReactNode } from 'react';
import { joinDetails } from '../domain/text';
import { useCompanyDates } from '../hooks/useCompanyDates';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { useReviewText } from './locales';
import { findCurrentVersion, type Reviewable } from './reviewable';
import { ReviewStateBadge } from './ReviewStateBadge';

interface Props<Version> {
  /** Newest first. */
  versions: readonly Version[];
  getTitle: (version: Version) => string;
  /** Starts the subtitle, before the date. */
  getDetail?: (version: Version) => string;
  renderLeading?: (version: Version) => ReactNode;
  onOpen: (version: Version) => void;
}

export function VersionList<Version extends Reviewable>({
  versions,
  getTitle,
  getDetail,
  renderLeading,
  onOpen,
}: Props<Version>) {
  const t = useReviewText();
  const { formatRelativeDate } = useCompanyDates();
  const currentVersion = findCurrentVersion(versions);
  return (
    <RowGroup>
      {versions.map(version => (
        <ListRow
          key={version.id}
          title={getTitle(version)}
          subtitle={joinDetails(
            version === currentVersion && t('current'),
            getDetail?.(version),
            formatRelativeDate(version.reviewedAt ?? version.updatedAt),
          )}
          leading={renderLeading?.(version)}
          trailing={<ReviewStateBadge state={version.state} />}
          onPress={() => onOpen(version)}
        />
      ))}
    </RowGroup>
  );
}
