import { joinDetails } from '../domain/text';
import { useCompanyDates } from '../hooks/useCompanyDates';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { useReviewText } from './locales';
import { findCurrentVersion, type Reviewable } from './reviewable';
import { ReviewStateBadge } from './ReviewStateBadge';

interface Props<Version> {
  /** Newest first. */
  versions: readonly Version[];
  getTitle: (version: Version) => string;
  onOpen: (version: Version) => void;
}

/** The titled list of a project's versions. One version needs no list. */
export function VersionList<Version extends Reviewable>({
  versions,
  getTitle,
  onOpen,
}: Props<Version>) {
  const t = useReviewText();
  const { formatRelativeDate } = useCompanyDates();
  const currentVersion = findCurrentVersion(versions);
  if (versions.length < 2) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('versions')} />
      <RowGroup>
        {versions.map(version => (
          <ListRow
            key={version.id}
            title={getTitle(version)}
            subtitle={joinDetails(
              `v${version.version}`,
              version === currentVersion && t('current'),
              formatRelativeDate(version.reviewedAt ?? version.updatedAt),
            )}
            trailing={<ReviewStateBadge state={version.state} />}
            onPress={() => onOpen(version)}
          />
        ))}
      </RowGroup>
    </>
  );
}
