import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { QueryContent } from '../../../shared/components/QueryContent';
import { formatMoney } from '../../../shared/domain/decimals';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { getBudgetsQuery } from '../../../shared/queries/budgets';
import { RejectionComment } from '../../../shared/review/RejectionComment';
import {
  canDecide,
  isActionAllowed,
  findCurrentVersion,
  isEditableDraft,
} from '../../../shared/review/reviewable';
import { ReviewHistory } from '../../../shared/review/ReviewHistory';
import { VersionList } from '../../../shared/review/VersionList';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import type { BudgetSummary } from '../domain/budget';
import { useBudgetText } from '../locales';
import { BudgetCard } from './BudgetCard';
import { DocumentTiles } from './DocumentTiles';
import { FirstBudgetPrompt } from './FirstBudgetPrompt';
import { ReviseButton } from './ReviseButton';
import { UnsavedEditsNotice } from './UnsavedEditsNotice';

export function BudgetSection({ project }: { project: Schemas['Project'] }) {
  const t = useBudgetText();
  const query = useQuery(getBudgetsQuery(project.id));
  const canCreate =
    project.allowedActions.includes('edit_budgets') &&
    project.stage !== 'cancelled';

  function renderVersions({ items }: { items: BudgetSummary[] }) {
    if (items.length > 0) {
      return <BudgetVersions versions={items} />;
    }
    return canCreate ? (
      <FirstBudgetPrompt project={project} />
    ) : (
      <EmptyState
        illustration="money"
        title={t('section.empty')}
        message={t('section.emptyForReader')}
      />
    );
  }

  return (
    <QueryContent query={query} skeleton="detail">
      {renderVersions}
    </QueryContent>
  );
}

/** Features the current version or, until one is approved, the newest. */
function BudgetVersions({ versions }: { versions: BudgetSummary[] }) {
  const t = useBudgetText();
  const navigation = useNavigation();
  const [newestVersion] = versions;
  const featuredVersion = findCurrentVersion(versions) ?? newestVersion;
  const isRejected = newestVersion.state === 'rejected';
  const isOnlyVersion = versions.length === 1;
  const draft = versions.find(isEditableDraft);
  const submission = versions.find(canDecide);
  const openBudget = ({ id }: BudgetSummary) =>
    navigation.navigate('BudgetEditor', { budgetId: id });
  return (
    <>
      {versions.map(version => (
        <UnsavedEditsNotice key={version.id} budget={version} />
      ))}
      <BudgetCard
        budget={featuredVersion}
        onPress={() => openBudget(featuredVersion)}
      />
      {featuredVersion.lineCount > 0 && (
        <DocumentTiles budget={featuredVersion} />
      )}
      {isRejected && !isOnlyVersion && (
        <RejectionComment rejection={newestVersion} />
      )}
      {isRejected && isActionAllowed(newestVersion, 'edit') && (
        <ReviseButton budget={newestVersion} />
      )}
      {draft && (
        <Button
          label={t('section.continueDraft', { version: draft.version })}
          onPress={() => openBudget(draft)}
        />
      )}
      {submission && (
        <Button
          label={t('section.review', { version: submission.version })}
          variant={draft ? 'secondary' : 'primary'}
          onPress={() => openBudget(submission)}
        />
      )}
      {isOnlyVersion && <ReviewHistory record={newestVersion} />}
      <VersionList
        versions={versions}
        getTitle={version => formatMoney(version.amountPayable)}
        onOpen={openBudget}
      />
    </>
  );
}
